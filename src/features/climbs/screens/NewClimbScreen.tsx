import type { ReactElement } from 'react';

import type { ScreenProps } from '@/routeTypes';

import { NewWallForm } from '../components/NewWallForm';
import { SameWallForm } from '../components/SameWallForm';

export function NewClimbScreen({ route: { params } }: ScreenProps<'NewClimb'>): ReactElement {
  return params?.sourceClimbId ? (
    <SameWallForm sourceClimbId={params.sourceClimbId} />
  ) : (
    <NewWallForm draft={params?.draft} />
  );
}
