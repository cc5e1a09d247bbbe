import { type ReactElement, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { DiscardGuard, IconButton, Screen, useAsyncAction } from '@/components/ui';
import { isFlash, isSend } from '@/domain/attempts';
import { getById } from '@/domain/collections';
import { addAttempt, deleteAttempt, replaceAttempt } from '@/domain/edits/attempts';
import type { Attempt, Climb, ClimbEdit } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb, useServices } from '@/store/hooks';
import { strings } from '@/strings';
import { describeAttempt } from '@/strings/describeAttempts';

import { AttemptForm } from '../components/AttemptForm';
import { OutcomeButtons } from '../components/OutcomeButtons';
import { useEditAttempts } from '../hooks/useEditAttempts';
import { createAttemptDraft, finishDraft } from '../rules/attemptDraft';

function getLoggedMessage(climb: Climb, attempt: Attempt): string {
  const { flashLogged, sendLogged, logged } = strings.attempts;
  if (isFlash(climb, attempt)) return flashLogged;
  return isSend(attempt) ? sendLogged : logged(describeAttempt(climb, attempt));
}

/** Logs a new attempt, or corrects the one with `attemptId`. */
export function LogAttemptScreen({ navigation, route }: ScreenProps<'LogAttempt'>): ReactElement {
  const { attemptId, ...defaults } = route.params ?? {};
  const climb = useOpenClimb();
  const { createId, clock } = useServices();
  const editAttempts = useEditAttempts();
  const { runAction } = useAsyncAction();
  const [initialDraft] = useState(() =>
    attemptId
      ? getById(climb.attempts, attemptId)
      : createAttemptDraft(
          climb,
          { id: createId(), createdAt: clock.getDate().toISOString() },
          defaults,
        ),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSaved, setIsSaved] = useState(false);
  const mode = attemptId ? 'edit' : 'create';
  const hasChanges = mode === 'edit' ? !shallow(draft, initialDraft) : draft.note.trim() !== '';
  const { attempts } = strings;

  // In an effect, so that the DiscardGuard has stopped blocking by then.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function commitEdit(edit: ClimbEdit, getMessage: (editedClimb: Climb) => string): void {
    if (!isSaved) void runAction(async () => setIsSaved(await editAttempts(edit, getMessage)));
  }

  function saveDraft(finalDraft: Attempt): void {
    const attempt = finishDraft(finalDraft);
    if (mode === 'edit') {
      commitEdit(
        (current) => replaceAttempt(current, attempt),
        () => attempts.updated,
      );
    } else {
      commitEdit(
        (current) => addAttempt(current, attempt),
        (current) => getLoggedMessage(current, attempt),
      );
    }
  }

  function deleteDraft(): void {
    commitEdit(
      (current) => deleteAttempt(current, draft.id),
      () => attempts.deleted,
    );
  }

  return (
    <Screen
      title={mode === 'edit' ? attempts.editAttempt : attempts.logAttempt}
      subtitle={climb.name}
      background="surface"
      headerRight={
        mode === 'edit' && (
          <IconButton
            variant="header"
            icon="trash-outline"
            label={attempts.deleteAttempt}
            onPress={deleteDraft}
          />
        )
      }
    >
      <AttemptForm climb={climb} draft={draft} onChange={setDraft}>
        <OutcomeButtons mode={mode} draft={draft} onChange={setDraft} onSave={saveDraft} />
      </AttemptForm>
      <DiscardGuard
        title={attempts.discardTitles[mode]}
        message={attempts.discardMessage}
        confirmLabel={attempts.discard}
        hasChanges={hasChanges && !isSaved}
      />
    </Screen>
  );
}
