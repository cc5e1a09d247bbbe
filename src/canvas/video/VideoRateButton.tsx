import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';

export type StudyRate = 0.25 | 0.5 | 1;

const NEXT_RATES = { 1: 0.5, 0.5: 0.25, 0.25: 1 } as const;

interface VideoRateButtonProps {
  rate: StudyRate;
  onChange: (rate: StudyRate) => void;
}

/** For the end of a VideoScrubber. */
export function VideoRateButton({ rate, onChange }: VideoRateButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={strings.playback.speedLabel(rate)}
      onPress={() => onChange(NEXT_RATES[rate])}
      style={styles.button}
    >
      <Text variant="chip" color="onHeader" isCompact>
        {strings.playback.speed(rate)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 48, alignItems: 'center', justifyContent: 'center' },
});
