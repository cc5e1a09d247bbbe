import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { spacing, type Theme, useStyles } from '@/theme';

import { SECTION_HEADING_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

/** The line above a strip item. It is blank unless the move starts a section. */
export function SectionHeading({ sectionName }: { sectionName: string | null }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Text
      variant="badge"
      color="accentText"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.heading, sectionName !== null && styles.sectionStart]}
    >
      {sectionName}
    </Text>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heading: { width: STRIP_ITEM_WIDTH, height: SECTION_HEADING_HEIGHT, paddingLeft: spacing.xs },
    sectionStart: { borderLeftWidth: 2, borderColor: colors.accent },
  });
