import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { type Technique, TECHNIQUES } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { MoveActions } from '../hooks/useMoveEditor';

const SELECTED_CHIP_INSET = 120;

interface TechniqueChipsProps {
  selectedTechnique: Technique | null;
  actions: MoveActions;
}

export const TechniqueChips = memo(function TechniqueChips({
  selectedTechnique,
  actions,
}: TechniqueChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Technique, number>());

  useEffect(() => {
    const offset = selectedTechnique && chipOffsetsRef.current.get(selectedTechnique);
    if (offset) scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET) });
  }, [selectedTechnique]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={strings.betaEditor.technique}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {TECHNIQUES.map((technique) => {
        const isSelected = technique === selectedTechnique;
        return (
          <View
            key={technique}
            onLayout={({ nativeEvent }) =>
              chipOffsetsRef.current.set(technique, nativeEvent.layout.x)
            }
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
  chips: { gap: 6, paddingHorizontal: spacing.sm },
});
