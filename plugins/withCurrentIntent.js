const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DISCARD_REPEATED_INTENT = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) setIntent(Intent(Intent.ACTION_MAIN))`;

const STORE_NEW_INTENT = `  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`;

function insertKotlin(source, insertion) {
  return CodeGenerator.mergeContents({ src: source, comment: '//', ...insertion }).contents;
}

/**
 * Makes `Linking.getInitialURL` return the file that the user has just opened, and no earlier one.
 * Android recreates an activity with the intent that first started it, and passes the new intent
 * to `onNewIntent`, where React Native drops it because JavaScript has not started yet.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCurrentIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    const isJava = false;
    let source = AndroidConfig.CodeMod.addImports(
      modResults.contents,
      ['android.content.Intent'],
      isJava,
    );
    source = insertKotlin(source, {
      tag: 'discard-repeated-intent',
      newSrc: DISCARD_REPEATED_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
    });
    modResults.contents = insertKotlin(source, {
      tag: 'store-new-intent',
      newSrc: STORE_NEW_INTENT,
      anchor: /^class MainActivity/,
      offset: 1,
    });
    return modConfig;
  });
};
