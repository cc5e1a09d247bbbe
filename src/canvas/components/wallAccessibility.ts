import type { ViewProps } from 'react-native';

import { strings } from '@/strings';

export interface WallAccessibility {
  label?: string;
  /** Lets a screen reader step through holds or moves by swiping up and down. */
  stepper?: {
    index: number;
    count: number;
    description: string;
    onStep: (index: number) => void;
    /** The screen reader's double tap. */
    onActivate?: () => void;
  };
}

export function getAccessibilityProps({
  label = strings.wall.canvas,
  stepper,
}: WallAccessibility = {}): ViewProps {
  if (!stepper || stepper.count === 0) {
    return { accessible: true, role: 'img', 'aria-label': label };
  }

  const { index, count, description, onStep, onActivate } = stepper;
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': count,
    'aria-valuenow': index + 1,
    'aria-valuetext': description,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'increment' && index < count - 1) onStep(index + 1);
      if (actionName === 'decrement' && index > 0) onStep(index - 1);
      if (actionName === 'activate') onActivate?.();
    },
  };
}
