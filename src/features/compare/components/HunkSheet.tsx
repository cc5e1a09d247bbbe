import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { Comparison } from '../hooks/useComparison';
import { describeHunk, describeHunkMoves } from '../rules/describeHunk';
import { type DiffHunk, LIMB_KINDS } from '../rules/diffHunks';

interface HunkSheetProps {
  comparison: Comparison;
  onClose: () => void;
}

/** Lists where the betas differ. A tap on a hunk closes the sheet and plays it. */
export function HunkSheet({ comparison, onClose }: HunkSheetProps): ReactElement {
  const { hunks, isSameTarget, playHunk } = comparison;

  function chooseHunk(hunk: DiffHunk): void {
    onClose();
    playHunk(hunk);
  }

  return (
    <Sheet title={strings.compare.hunksTitle} onClose={onClose}>
      {LIMB_KINDS.map((limbKind) => (
        <Fragment key={limbKind}>
          <Text role="heading" variant="chip" color="mutedText">
            {strings.compare.hunkHeading(limbKind, hunks[limbKind].length)}
          </Text>
          {hunks[limbKind].map((hunk, index) => (
            <Touchable key={index} onPress={() => chooseHunk(hunk)} style={styles.row}>
              <Icon name="play-circle" size={28} color="accentText" />
              <View style={styles.texts}>
                <Text variant="strong">{describeHunk(hunk, isSameTarget)}</Text>
                <Text variant="secondary" color="mutedText">
                  {describeHunkMoves(hunk)}
                </Text>
              </View>
            </Touchable>
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
