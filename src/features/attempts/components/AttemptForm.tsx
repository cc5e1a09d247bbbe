import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HintStrip, WallLayout } from '@/canvas';
import { playLightHaptic, TextField } from '@/components/ui';
import { findAttemptBeta, isFromGround } from '@/domain/attempts';
import { TEXT_LIMITS } from '@/domain/limits';
import { getMoveSteps } from '@/domain/moveSteps';
import type { Attempt, Climb, Point } from '@/domain/types';
import { strings } from '@/strings';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { AttemptCanvas } from './AttemptCanvas';
import { AttemptChips } from './AttemptChips';
import { EndpointStepper } from './EndpointStepper';
import { type Endpoint, getMovePath, placeEndpoint, toggleStart } from '../rules/attemptDraft';

interface AttemptFormProps extends PropsWithChildren {
  climb: Climb;
  draft: Attempt;
  onChange: (draft: Attempt) => void;
}

/** The wall and the fields of one attempt. The children are the row of buttons that save it. */
export function AttemptForm({ climb, draft, onChange, children }: AttemptFormProps): ReactElement {
  const beta = findAttemptBeta(climb, draft);
  const path = useMemo(() => getMovePath(climb, beta), [climb, beta]);
  const steps = useMemo(() => getMoveSteps(climb, path), [climb, path]);
  const [tapEndpoint, setTapEndpoint] = useState<Endpoint>('fall');
  const { attempts } = strings;

  function changeEndpoint(nextDraft: Attempt): void {
    onChange(nextDraft);
    setTapEndpoint('fall');
  }

  function handleTap(point: Point): void {
    playLightHaptic();
    // The first tap of a link replaces its provisional start, and does not step on from it.
    const tappedDraft = tapEndpoint === 'start' ? { ...draft, startMoveId: null } : draft;
    changeEndpoint(placeEndpoint(tappedDraft, tapEndpoint, point, path));
  }

  function handleToggleStart(): void {
    setTapEndpoint(isFromGround(draft) ? 'start' : 'fall');
    onChange(toggleStart(draft, path.moves));
  }

  return (
    <WallLayout wall={<AttemptCanvas climb={climb} path={path} draft={draft} onTap={handleTap} />}>
      <HintStrip hint={attempts.hints[tapEndpoint]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.fields]}
      >
        {draft.startMoveId !== null && (
          <EndpointStepper endpoint="start" steps={steps} draft={draft} onChange={changeEndpoint} />
        )}
        {beta && draft.outcome === 'fell' && (
          <EndpointStepper endpoint="fall" steps={steps} draft={draft} onChange={changeEndpoint} />
        )}
        <AttemptChips
          climb={climb}
          draft={draft}
          onChange={onChange}
          onToggleStart={handleToggleStart}
        />
        <TextField
          label={attempts.note}
          placeholder={attempts.notePlaceholder}
          maxLength={TEXT_LIMITS.attemptNote}
          returnKeyType="done"
          value={draft.note}
          onChangeText={(note) => onChange({ ...draft, note })}
        />
      </ScrollView>
      <View style={[styles.column, styles.buttons]}>{children}</View>
    </WallLayout>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  fields: { paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', paddingVertical: spacing.md },
});
