import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { ConflictResolution } from '../rules/conflictResolution';
import { describeReplacement } from '../rules/describeDiff';
import type { ImportPreview } from '../services/previewImport';

interface ImportActionsProps {
  preview: ImportPreview;
  onImport: (conflictResolution: ConflictResolution) => void;
  /** Undefined if there is no climb to add to. */
  onChooseTarget?: () => void;
}

/** The ways to import the file other than a merge. Replace asks first if anything would be lost. */
export function ImportActions({
  preview,
  onImport,
  onChooseTarget,
}: ImportActionsProps): ReactElement {
  const { merge, relatedClimbs, replacement } = preview;
  const [lossDescription, setLossDescription] = useState<string | null>(null);
  const { betaFile } = strings;
  const separateLabel = relatedClimbs.length > 0 ? betaFile.keepBoth : betaFile.importSeparately;

  function requestReplacement(description: string | null): void {
    if (description) setLossDescription(description);
    else onImport('replace');
  }

  return (
    <View style={styles.row}>
      {!merge && onChooseTarget && (
        <Button
          variant="secondary"
          label={strings.merge.addToClimb}
          onPress={onChooseTarget}
          style={styles.button}
        />
      )}
      <Button
        variant={merge ? 'secondary' : 'primary'}
        label={merge ? separateLabel : betaFile.import}
        onPress={() => onImport('duplicate')}
        style={styles.button}
      />
      {replacement && (
        <Button
          variant="secondary"
          label={betaFile.replace}
          onPress={() =>
            requestReplacement(
              describeReplacement(replacement.existingClimb, replacement.reverseDiff),
            )
          }
          style={styles.button}
        />
      )}
      {replacement && lossDescription !== null && (
        <ConfirmDialog
          title={betaFile.replaceTitle(replacement.existingClimb.name)}
          message={lossDescription}
          confirmLabel={betaFile.replaceAnyway}
          onConfirm={() => onImport('replace')}
          onClose={() => setLossDescription(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
