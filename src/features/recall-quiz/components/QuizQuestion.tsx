import type { ReactElement } from 'react';

import { HintStrip, WallLayout } from '@/canvas';
import { hasClips } from '@/domain/gearList';
import type { Limb } from '@/domain/types';
import { strings } from '@/strings';

import { QuizCanvas } from './QuizCanvas';
import { QuizCaption } from './QuizCaption';
import { QuizControls } from './QuizControls';
import { type Quiz, useQuizInput } from '../hooks/useQuizInput';

function getHint({ beta, state }: Quiz, selectedLimb: Limb | undefined): string {
  const { hints } = strings.recallQuiz;
  if (state.missReason) return hints.revealed;
  if (selectedLimb) return hints.placeLimb(strings.climbing.limbs[selectedLimb]);
  return hasClips(beta.moves) ? hints.dragOrClip : hints.drag;
}

export function QuizQuestion({ quiz }: { quiz: Quiz }): ReactElement {
  const input = useQuizInput(quiz);
  return (
    <WallLayout
      wall={
        <>
          <QuizCanvas quiz={quiz} input={input} />
          <HintStrip hint={getHint(quiz, input.selectedLimb)} />
        </>
      }
    >
      <QuizCaption quiz={quiz} />
      <QuizControls quiz={quiz} input={input} />
    </WallLayout>
  );
}
