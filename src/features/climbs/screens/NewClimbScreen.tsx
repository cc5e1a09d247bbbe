import type { ReactElement } from 'react';

import type { ScreenProps } from '@/routeTypes';

import { NewWallForm } from '../components/NewWallForm';
import { SameWallForm } from '../components/SameWallForm';
import { VideoFrameForm } from '../components/VideoFrameForm';

export function NewClimbScreen({ route: { params } }: ScreenProps<'NewClimb'>): ReactElement {
  if (params?.videoFrame) return <VideoFrameForm {...params.videoFrame} />;
  return params?.keptIds ? (
    <SameWallForm keptIds={params.keptIds} />
  ) : (
    <NewWallForm draft={params?.draft} />
  );
}
