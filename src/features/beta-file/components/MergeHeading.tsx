import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { strings } from '@/strings';

interface MergeHeadingProps {
  targetName: string;
  /** True if the file is another version of that very climb. */
  isSameClimb: boolean;
  /** Undefined if there is no other climb to choose. */
  onChangeTarget?: () => void;
}

/** The climb that a merge adds to. */
export function MergeHeading({
  targetName,
  isSameClimb,
  onChangeTarget,
}: MergeHeadingProps): ReactElement {
  const { merge } = strings;
  return (
    <View style={styles.row}>
      <Text role="heading" variant="strong" style={styles.title}>
        {isSameClimb && !onChangeTarget ? strings.betaFile.alreadyExists : merge.addTo(targetName)}
      </Text>
      {onChangeTarget && <Button variant="text" label={merge.change} onPress={onChangeTarget} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
