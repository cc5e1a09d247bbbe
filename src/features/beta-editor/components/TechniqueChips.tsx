import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, useIsLandscape } from '@/components/ui';
import type { LimbKind } from '@/domain/moveSteps';
import type { Point, Technique } from '@/domain/types';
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

export const TechniqueChips = memo(function TechniqueChips({
  selectedTechnique,
  limbKind,
  actions,
}: TechniqueChipsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Technique, Point>());

  const scrollToSelectedChip = useCallback(() => {
    const offset = selectedTechnique
      ? chipOffsetsRef.current.get(selectedTechnique)
      : { x: 0, y: 0 };
    if (offset) {
      scrollRef.current?.scrollTo(
        isLandscape ? { y: offset.y } : { x: Math.max(0, offset.x - SELECTED_CHIP_INSET) },
      );
    }
  }, [selectedTechnique, isLandscape]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip, limbKind]);

  function handleChipLayout(technique: Technique, offset: Point): void {
    chipOffsetsRef.current.set(technique, offset);
    if (technique === selectedTechnique) scrollToSelectedChip();
  }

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
      {listTechniques(limbKind).map((technique) => {
        const isSelected = technique === selectedTechnique;
        return (
          <View
            // A new order mounts new chips, each of which reports its offset.
            key={`${limbKind}.${technique}`}
            onLayout={({ nativeEvent }) => handleChipLayout(technique, nativeEvent.layout)}
          >
            <Chip
              role="checkbox"
              label={strings.climbing.techniques[technique]}
              isSelected={isSelected}
              onPress={() => actions.updateMove({ technique: isSelected ? null : technique })}
            />
          </View>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: 6, paddingHorizontal: spacing.sm },
});
