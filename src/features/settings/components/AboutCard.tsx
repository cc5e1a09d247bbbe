import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Text } from '@/components/ui';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import appConfig from '../../../../app.json';

export function AboutCard(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.mark}>
          <BrandMark size={28} />
        </View>
        <View style={styles.titles}>
          <Text variant="strong">{strings.common.appName}</Text>
          <Text variant="secondary" color="mutedText">
            {strings.settings.version(appConfig.expo.version)}
          </Text>
        </View>
      </View>
      {[...strings.settings.privacyStatement, strings.settings.modelCredit].map((paragraph) => (
        <Text key={paragraph} variant="secondary">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    mark: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.header },
    titles: { flex: 1 },
  });
