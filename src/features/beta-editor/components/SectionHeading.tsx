import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing, type Theme, useStyles } from '@/theme';

import { SECTION_HEADING_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

interface SectionHeadingProps {
  sectionName: string | null;
  /** The number of strip items that the name can extend over. */
  moveCount: number;
}

/** The line above a strip item. It is blank unless the move starts a section. */
export function SectionHeading({ sectionName, moveCount }: SectionHeadingProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.line}>
      {sectionName !== null && (
        <View style={[styles.heading, { width: moveCount * STRIP_ITEM_WIDTH }]}>
          <Text variant="badge" color="accentText" numberOfLines={1} allowFontScaling={false}>
            {sectionName}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    line: { width: STRIP_ITEM_WIDTH, height: SECTION_HEADING_HEIGHT, pointerEvents: 'none' },
    heading: { paddingLeft: spacing.xs, borderLeftWidth: 2, borderColor: colors.accent },
  });
