import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import type { Attempt } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { joinDetails } from '@/strings/joinDetails';

import {
  type Endpoint,
  getEndpointMoveIndex,
  getMinMoveIndex,
  setEndpointMove,
} from '../rules/attemptDraft';

interface EndpointStepperProps {
  endpoint: Endpoint;
  steps: MoveStep[];
  draft: Attempt;
  onChange: (draft: Attempt) => void;
}

/** Names the move of a start or a fall, and steps it without a tap on the wall. */
export function EndpointStepper({
  endpoint,
  steps,
  draft,
  onChange,
}: EndpointStepperProps): ReactElement {
  const moves = steps.map(({ move }) => move);
  const moveIndex = getEndpointMoveIndex(draft, endpoint, moves);
  const minMoveIndex = getMinMoveIndex(draft, endpoint, moves);
  const currentIndex = moveIndex ?? minMoveIndex - 1;
  const { attempts } = strings;
  const formatTitle = endpoint === 'start' ? attempts.startedAtMove : attempts.fellAtMove;

  function stepMove(offset: number): void {
    onChange(setEndpointMove(draft, endpoint, moves, currentIndex + offset));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-down"
        label={attempts.earlierMove[endpoint]}
        disabled={currentIndex <= minMoveIndex}
        onPress={() => stepMove(-1)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="strong" color={moveIndex === null ? 'mutedText' : 'text'} isCompact>
          {moveIndex === null ? attempts.noMove : formatTitle(moveIndex + 1)}
        </Text>
        {moveIndex !== null && (
          <Text variant="secondary" color="mutedText" isCompact>
            {joinDetails([steps[moveIndex].sectionName, describeMove(steps[moveIndex])])}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-up"
        label={attempts.laterMove[endpoint]}
        disabled={currentIndex >= moves.length - 1}
        onPress={() => stepMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, alignItems: 'center' },
});
