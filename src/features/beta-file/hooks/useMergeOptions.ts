import { useState } from 'react';

import type { ClimbDiff } from '../merge/diffClimbs';
import { getDefaultMergeOptions, type MergeOptions } from '../merge/mergeClimbs';

/** The user's choices. A new `diff` resets which betas are ticked, and keeps the rest. */
export function useMergeOptions(
  diff: ClimbDiff | undefined,
): [MergeOptions, (changes: Partial<MergeOptions>) => void] {
  const defaultOptions = getDefaultMergeOptions(diff ?? { betas: [] });
  const [state, setState] = useState({ diff, options: defaultOptions });
  const options =
    state.diff === diff ? state.options : { ...state.options, betaIds: defaultOptions.betaIds };
  return [options, (changes) => setState({ diff, options: { ...options, ...changes } })];
}
