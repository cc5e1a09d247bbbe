import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '@/components/ui';
import { listBetaAttempts } from '@/domain/attempts';
import type { Beta, Climb } from '@/domain/types';
import { strings } from '@/strings';
import { summarizeAttempts } from '@/strings/describeAttempts';
import { spacing } from '@/theme';

import type { Side } from '../rules/alignMoveSequences';

interface BetaPickerProps {
  side: Side;
  climb: Climb;
  chosenBeta: Beta;
  onChoose: (beta: Beta) => void;
}

export function BetaPicker({ side, climb, chosenBeta, onChoose }: BetaPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function chooseBeta(beta: Beta): void {
    setIsOpen(false);
    onChoose(beta);
  }

  return (
    <>
      <Touchable
        aria-label={strings.compare.chosenBeta(side, chosenBeta.name)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="heading" color="accentText" isCompact style={styles.side}>
          {side}
        </Text>
        {/* Imported betas and copies differ only at the end of their names. */}
        <Text variant="chip" isCompact numberOfLines={2} style={styles.chosenName}>
          {chosenBeta.name}
        </Text>
        <Icon name="chevron-down" size={16} color="mutedText" />
      </Touchable>
      {isOpen && (
        <Sheet title={strings.compare.chooseBeta(side)} onClose={() => setIsOpen(false)}>
          {climb.betas.map((beta) => (
            <Touchable
              key={beta.id}
              role="radio"
              aria-label={beta.name}
              aria-checked={beta === chosenBeta}
              onPress={() => chooseBeta(beta)}
              style={styles.option}
            >
              <Icon
                name={beta === chosenBeta ? 'radio-button-on' : 'radio-button-off'}
                color="accentText"
              />
              <View style={styles.optionName}>
                <Text>{beta.name}</Text>
                {listBetaAttempts(climb, beta.id).length > 0 && (
                  <Text variant="secondary" color="mutedText">
                    {summarizeAttempts(listBetaAttempts(climb, beta.id), beta.moves)}
                  </Text>
                )}
              </View>
              <Text variant="secondary" color="mutedText">
                {strings.climbing.moveCount(beta.moves.length)}
              </Text>
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  side: { flexShrink: 0 },
  chosenName: { flexShrink: 1 },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  optionName: { flex: 1 },
});
