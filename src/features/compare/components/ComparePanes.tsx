import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutoViewport } from '@/canvas';
import { getAutoViewport } from '@/canvas/autoViewport';
import { getRouteBounds } from '@/canvas/stepBounds';
import type { Climb } from '@/domain/types';

import { ComparePane } from './ComparePane';
import { OverlayPane } from './OverlayPane';
import type { Comparison } from '../hooks/useComparison';
import { SIDES } from '../rules/alignMoveSequences';
import { getDisplayedMoveIndex } from '../rules/stepNavigation';

interface ComparePanesProps {
  climb: Climb;
  comparison: Comparison;
}

/** The two sides, or their overlay, in one viewport that shows both climbers. */
export function ComparePanes({ climb, comparison }: ComparePanesProps): ReactElement {
  const { sides, steps, playback, isOverlaid } = comparison;
  const routeBounds = useMemo(
    () => getRouteBounds([sides.A.sequence, sides.B.sequence]),
    [sides.A.sequence, sides.B.sequence],
  );
  const climbers = SIDES.map((side) => ({
    sequence: sides[side].sequence,
    moveIndex: getDisplayedMoveIndex(steps, playback.moveIndex, side),
  }));
  const autoViewport = useAutoViewport(
    climb,
    (layout) => getAutoViewport(routeBounds, climbers, layout),
    playback.motionDurationMs,
  );

  const paneProps = { climb, comparison, autoViewport };
  return (
    <View style={styles.panes}>
      {isOverlaid ? (
        <OverlayPane {...paneProps} />
      ) : (
        SIDES.map((side) => <ComparePane key={side} side={side} {...paneProps} />)
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row', gap: 2 } });
