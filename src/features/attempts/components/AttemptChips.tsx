import { type ReactElement, useState } from 'react';

import { Chip, ChipRow, MenuSheet } from '@/components/ui';
import { findAttemptBeta, isFromGround } from '@/domain/attempts';
import type { Attempt, Climb } from '@/domain/types';
import { useServices } from '@/store/hooks';
import { useToday } from '@/store/useToday';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';

import { DaySheet } from './DaySheet';
import { setBeta, setDay } from '../rules/attemptDraft';

interface AttemptChipsProps {
  climb: Climb;
  draft: Attempt;
  onChange: (draft: Attempt) => void;
  onToggleStart: () => void;
}

/** Whether the attempt is a link, its day and its beta. */
export function AttemptChips({
  climb,
  draft,
  onChange,
  onToggleStart,
}: AttemptChipsProps): ReactElement {
  const { clock } = useServices();
  const today = useToday();
  const [sheet, setSheet] = useState<'day' | 'beta' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { attempts, common } = strings;
  const selectedBeta = findAttemptBeta(climb, draft);
  const betaName = selectedBeta?.name ?? attempts.noBeta;
  const dayName = formatRelativeDate(draft.createdAt, today);

  return (
    <>
      <ChipRow>
        <Chip
          role="checkbox"
          icon="git-commit-outline"
          label={attempts.link}
          isSelected={!isFromGround(draft)}
          onPress={onToggleStart}
        />
        <Chip
          role="button"
          icon="calendar-outline"
          label={dayName}
          accessibilityLabel={common.labelledValue(attempts.day, dayName)}
          isSelected={false}
          onPress={() => setSheet('day')}
        />
        {climb.betas.length > 0 && (
          <Chip
            role="button"
            icon="footsteps-outline"
            label={betaName}
            accessibilityLabel={common.labelledValue(attempts.beta, betaName)}
            isSelected={false}
            onPress={() => setSheet('beta')}
          />
        )}
      </ChipRow>
      {sheet === 'day' && (
        <DaySheet
          selectedDay={new Date(draft.createdAt)}
          today={today}
          onSelect={(day) => onChange(setDay(draft, day, clock.getDate()))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'beta' && (
        <MenuSheet
          title={attempts.beta}
          actions={[...climb.betas, undefined].map((beta) => ({
            icon: beta === selectedBeta ? 'radio-button-on' : 'radio-button-off',
            label: beta?.name ?? attempts.noBeta,
            onPress: () => onChange(setBeta(draft, climb, beta)),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
