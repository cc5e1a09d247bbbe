// A dot before the colon makes it a port, as in "example.com:8080", unless "//" follows.
const SCHEME_PATTERN = /^([\w+-]+:|[\w+.-]+:\/\/)/;
// Among other words, an address with no scheme needs "www." or a path, as in "youtu.be/x".
const EMBEDDED_ADDRESS_PATTERN =
  /(https?:\/\/|(?<!\S)(www\.|[\w.-]+\.[a-z]{2,}\/))\S*[^\s.,;:!?)"”]/gi;
const HOST_PATTERN = /^(?:https?:\/*)?(?:[^/?#]*@)?([^/?#:]*)/i;
const WEB_PROTOCOLS = ['http:', 'https:'];

/** Apps share a link inside a sentence. Other text is only trimmed. */
function extractAddress(text: string): string {
  const trimmedText = text.trim();
  const addresses = /\s/.test(trimmedText) ? trimmedText.match(EMBEDDED_ADDRESS_PATTERN) : null;
  return addresses?.length === 1 ? addresses[0] : trimmedText;
}

/** The http(s) URL that `text` means, with a lower-case scheme as iOS requires; otherwise null. */
export function normalizeLink(text: string): string | null {
  const trimmedText = extractAddress(text);
  const hasScheme = SCHEME_PATTERN.test(trimmedText);
  const address = hasScheme ? trimmedText : `https://${trimmedText}`;
  if (/\s/.test(address) || !URL.canParse(address)) return null;

  const { protocol, username, hostname, href } = new URL(address);
  // With no scheme, a user name makes it an email address.
  const isWebAddress = hasScheme
    ? WEB_PROTOCOLS.includes(protocol)
    : hostname.includes('.') && username === '';
  return isWebAddress ? href : null;
}

/** The host of a valid link as it was typed, since `URL` can convert an accented one to punycode. */
export function getTypedHost(text: string): string {
  return HOST_PATTERN.exec(extractAddress(text))?.[1].toLowerCase() ?? '';
}
