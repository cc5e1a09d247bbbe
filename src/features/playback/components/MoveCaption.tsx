import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

interface MoveCaptionProps {
  moveIndex: number;
  moveCount: number;
  description: string;
}

export function MoveCaption({ moveIndex, moveCount, description }: MoveCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Text variant="label" color="mutedText">
        {strings.climbing.moveOfTotal(moveIndex + 1, moveCount)}
      </Text>
      <Text variant="display" numberOfLines={2}>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { minHeight: 116, padding: spacing.lg } });
