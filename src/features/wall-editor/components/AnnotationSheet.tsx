import type { ReactElement } from 'react';

import type { Climb } from '@/domain/types';

import { HoldSheet } from './HoldSheet';
import { LabelSheet } from './LabelSheet';
import { ProtectionSheet } from './ProtectionSheet';
import type { Annotation } from '../rules/annotations';

interface AnnotationSheetProps {
  climb: Climb;
  annotation: Annotation;
  onClose: () => void;
}

export function AnnotationSheet({
  climb,
  annotation: { kind, item },
  onClose,
}: AnnotationSheetProps): ReactElement {
  if (kind === 'hold') {
    return <HoldSheet key={item.id} climb={climb} hold={item} onClose={onClose} />;
  }
  if (kind === 'label') return <LabelSheet key={item.id} label={item} onClose={onClose} />;
  return <ProtectionSheet key={item.id} climb={climb} protection={item} onClose={onClose} />;
}
