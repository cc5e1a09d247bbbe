import { type ReactElement, type Ref, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, useIsLandscape } from '@/components/ui';
import type { LimbKind } from '@/domain/moveSteps';
import type { Technique } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { MoveActions } from '../hooks/useMoveEditor';
import { listTechniques } from '../rules/techniqueOrder';

const SELECTED_CHIP_INSET = 120;

interface TechniqueChipsProps {
  selectedTechnique: Technique | null;
  limbKind: LimbKind | null;
  actions: MoveActions;
}

interface TechniqueChipProps {
  technique: Technique;
  isSelected: boolean;
  actions: MoveActions;
  ref?: Ref<View>;
}

function TechniqueChip({ technique, isSelected, actions, ref }: TechniqueChipProps): ReactElement {
  return (
    <View ref={ref}>
      <Chip
        role="checkbox"
        label={strings.climbing.techniques[technique]}
        isSelected={isSelected}
        onPress={() => actions.updateMove({ technique: isSelected ? null : technique })}
      />
    </View>
  );
}

export function TechniqueChips({
  selectedTechnique,
  limbKind,
  actions,
}: TechniqueChipsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const scrollRef = useRef<ScrollView>(null);
  const selectedChipRef = useRef<View>(null);

  useEffect(() => {
    if (!selectedTechnique) scrollRef.current?.scrollTo({ x: 0, y: 0 });
    selectedChipRef.current?.measure((x, y) =>
      scrollRef.current?.scrollTo(
        isLandscape ? { y } : { x: Math.max(0, x - SELECTED_CHIP_INSET) },
      ),
    );
  }, [selectedTechnique, limbKind, isLandscape]);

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
          actions={actions}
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
