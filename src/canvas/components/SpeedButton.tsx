import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useSetting } from '@/store/hooks';
import { strings } from '@/strings';
import { radii, type Theme, useStyles } from '@/theme';

const NEXT_SPEEDS = { 0.5: 1, 1: 2, 2: 0.5 } as const;

export function SpeedButton(): ReactElement {
  const styles = useStyles(createStyles);
  const [speed, setSpeed] = useSetting('playbackSpeed');
  return (
    <Touchable
      aria-label={strings.playback.speedLabel(speed)}
      onPress={() => setSpeed(NEXT_SPEEDS[speed])}
      style={styles.button}
    >
      <Text variant="label" isCompact>
        {strings.playback.speed(speed)}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.xl,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
  });
