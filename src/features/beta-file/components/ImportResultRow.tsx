import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { listMergedNames } from '../rules/describeDiff';
import { describeImportFailure } from '../rules/describeImportFailure';
import type { ImportResult } from '../services/importBatch';

const ICONS = {
  added: { name: 'checkmark-circle', color: 'successText' },
  skipped: { name: 'remove-circle-outline', color: 'mutedText' },
  merged: { name: 'checkmark-circle', color: 'successText' },
  unchanged: { name: 'remove-circle-outline', color: 'mutedText' },
  unaligned: { name: 'warning-outline', color: 'warningText' },
  refused: { name: 'alert-circle', color: 'errorText' },
} as const;

function describeResult(result: ImportResult): { name: string; outcome: string } {
  if (result.status === 'added' && result.missingFileCount > 0) {
    return {
      name: result.climbName,
      outcome: strings.betaFile.addedIncomplete(result.missingFileCount),
    };
  }
  if (result.status === 'merged') {
    const { diff, restoredFiles } = result.plan;
    const names = listMergedNames(diff, result.climb, restoredFiles.length);
    return { name: result.climbName, outcome: strings.merge.mergedContents(names) };
  }
  if (result.status !== 'refused') {
    return { name: result.climbName, outcome: strings.betaFile.results[result.status] };
  }
  const { title, message } = describeImportFailure(result.error);
  return {
    name: result.sourceFile.name ?? strings.betaFile.unnamedFile,
    outcome: `${title}. ${message}`,
  };
}

export function ImportResultRow({ result }: { result: ImportResult }): ReactElement {
  const styles = useStyles(createStyles);
  const { name, outcome } = describeResult(result);
  return (
    <View accessible style={styles.row}>
      <Icon {...ICONS[result.status]} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="mutedText">
          {outcome}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1 },
  });
