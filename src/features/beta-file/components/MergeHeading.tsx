import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { strings } from '@/strings';

import { Notice } from './Notice';
import type { MergePreview } from '../services/previewImport';

interface MergeHeadingProps {
  mergePreview: MergePreview;
  /** True if the file is another version of that very climb. */
  isSameClimb: boolean;
  /** Undefined if there is no other climb to choose. */
  onChangeTarget?: () => void;
}

/** The climb that a merge adds to, and whether the two walls are aligned. */
export function MergeHeading({
  mergePreview,
  isSameClimb,
  onChangeTarget,
}: MergeHeadingProps): ReactElement {
  const { local, plan, isAlignmentCertain } = mergePreview;
  const { merge } = strings;
  return (
    <>
      <View style={styles.row}>
        <Text role="heading" variant="strong" style={styles.title}>
          {isSameClimb && !onChangeTarget
            ? strings.betaFile.alreadyExists
            : merge.addTo(local.name)}
        </Text>
        {onChangeTarget && <Button variant="text" label={merge.change} onPress={onChangeTarget} />}
      </View>
      {!isAlignmentCertain && <Notice message={plan ? merge.uncertain : merge.unaligned} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
