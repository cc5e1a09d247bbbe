import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { ConflictResolution } from '../rules/conflictResolution';

interface ImportActionsProps {
  hasConflict: boolean;
  onImport: (conflictResolution: ConflictResolution) => void;
}

export function ImportActions({ hasConflict, onImport }: ImportActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      {hasConflict && (
        <Button
          variant="destructive"
          label={strings.betaFile.replace}
          onPress={() => onImport('replace')}
          style={styles.button}
        />
      )}
      <Button
        label={hasConflict ? strings.betaFile.keepBoth : strings.betaFile.import}
        onPress={() => onImport('duplicate')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
