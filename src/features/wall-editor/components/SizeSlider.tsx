import type { ReactElement } from 'react';

import { Slider } from '@/components/ui';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

interface SizeSliderProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Logarithmic, since `size` spans two orders of magnitude. */
export function SizeSlider({ value, min, max, onChange }: SizeSliderProps): ReactElement {
  const { flushEdits } = useClimbActions();
  return (
    <Slider
      label={strings.wallEditor.size}
      min={Math.log(min)}
      max={Math.log(max)}
      value={Math.log(value)}
      onChange={(logarithm) => onChange(Math.exp(logarithm))}
      onRelease={flushEdits}
    />
  );
}
