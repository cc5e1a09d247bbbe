import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';
import type { LongTask } from './useLongTask';

/** A progress bar with Cancel. It keeps the screen on, since locking it would suspend the task. */
export function TaskProgress({ label, task }: { label: string; task: LongTask }): ReactElement {
  const styles = useStyles(createStyles);
  const { progress, cancelTask } = task;
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.container}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View accessible role="progressbar" aria-label={label} style={styles.track}>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
      <Button variant="secondary" label={strings.common.cancel} onPress={cancelTask} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.md },
    track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.border },
    bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
  });
