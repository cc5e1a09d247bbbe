import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip } from '@/components/ui';
import { isFromGround } from '@/domain/attempts';
import type { Attempt } from '@/domain/types';
import { strings } from '@/strings';
import { spacing } from '@/theme';

interface OutcomeButtonsProps {
  mode: 'create' | 'edit';
  draft: Attempt;
  onChange: (draft: Attempt) => void;
  onSave: (draft: Attempt) => void;
}

/** Choosing the outcome saves a new attempt. An edited one has its own Save. */
export function OutcomeButtons({
  mode,
  draft,
  onChange,
  onSave,
}: OutcomeButtonsProps): ReactElement {
  const { attempts } = strings;
  const topLabel = isFromGround(draft) ? attempts.sent : attempts.topped;
  const choices = [
    { outcome: 'fell', label: attempts.fell, icon: 'arrow-down' },
    { outcome: 'sent', label: topLabel, icon: 'checkmark' },
  ] as const;

  if (mode === 'create') {
    // The primary button reads as Save, so it must log what the wall shows.
    const shownOutcome = draft.moveId || draft.fallPoint ? 'fell' : 'sent';
    return (
      <>
        {choices.map(({ outcome, ...props }) => (
          <Button
            key={outcome}
            {...props}
            variant={outcome === shownOutcome ? 'primary' : 'secondary'}
            onPress={() => onSave({ ...draft, outcome })}
            style={styles.button}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label={attempts.outcome} style={styles.chips}>
        {choices.map(({ outcome, label, icon }) => (
          <Chip
            key={outcome}
            label={label}
            icon={icon}
            isSelected={outcome === draft.outcome}
            onPress={() => onChange({ ...draft, outcome })}
          />
        ))}
      </View>
      <Button label={strings.common.save} onPress={() => onSave(draft)} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  chips: { flexDirection: 'row', gap: spacing.xs },
});
