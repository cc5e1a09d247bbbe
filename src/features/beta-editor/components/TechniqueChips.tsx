import { memo, type ReactElement, type Ref, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';

import { Chip, useIsLandscape } from '@/components/ui';
import type { Technique } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { getSelectedStep } from '../rules/editedBeta';
import { findMovedLimbKind, listTechniques } from '../rules/techniqueOrder';

const SELECTED_CHIP_INSET = 120;

interface TechniqueChipProps {
  technique: Technique;
  isSelected: boolean;
  ref?: Ref<View>;
}

const TechniqueChip = memo(function TechniqueChip({
  technique,
  isSelected,
  ref,
}: TechniqueChipProps): ReactElement {
  const actions = useMoveActions();
  return (
    <Chip
      ref={ref}
      role="checkbox"
      label={strings.climbing.techniques[technique]}
      isSelected={isSelected}
      onPress={() => actions.updateMove({ technique: isSelected ? null : technique })}
    />
  );
});

export function TechniqueChips(): ReactElement {
  const moveId = useEditedBeta(({ selection }) => selection.moveId);
  const selectedTechnique = useEditedBeta((state) => getSelectedStep(state).move.technique);
  const limbKind = useEditedBeta((state) => findMovedLimbKind(getSelectedStep(state)));
  const isLandscape = useIsLandscape();
  const scrollRef = useRef<ScrollView>(null);
  const selectedChipRef = useRef<View>(null);

  // Only for another move, since a chip that was just pressed must stay under the finger.
  useEffect(() => {
    const scrollTo = (x: number, y: number): void =>
      scrollRef.current?.scrollTo({
        ...(isLandscape ? { y } : { x: Math.max(0, x - SELECTED_CHIP_INSET) }),
        animated: false,
      });
    if (selectedChipRef.current) selectedChipRef.current.measure(scrollTo);
    else scrollTo(0, 0);
  }, [moveId, limbKind, isLandscape]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!isLandscape}
      role="group"
      aria-label={strings.betaEditor.technique}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={[styles.chips, isLandscape && styles.wrapped]}
    >
      {listTechniques(limbKind).map((technique) => (
        <TechniqueChip
          key={technique}
          ref={technique === selectedTechnique ? selectedChipRef : undefined}
          technique={technique}
          isSelected={technique === selectedTechnique}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: 6, paddingHorizontal: spacing.sm },
});
