import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { addPreviewStyles } from './addPreviewStyles';
import { createBrowserServices } from './createBrowserServices';
import { ignoreDelayedSecondTap } from './ignoreDelayedSecondTap';
import { ignoreInterruptedPlay } from './ignoreInterruptedPlay';
import { preventClickAfterLongPress } from './preventClickAfterLongPress';
import { preventScrollAfterLongPress } from './preventScrollAfterLongPress';
import { addSampleClimbs } from '../samples/addSampleClimbs';

export async function startPreview(): Promise<void> {
  const services = await createBrowserServices();
  if (new URLSearchParams(location.search).has('sample')) await addSampleClimbs(services);
  addPreviewStyles();
  ignoreInterruptedPlay();
  preventClickAfterLongPress();
  preventScrollAfterLongPress();
  ignoreDelayedSecondTap();
  registerRootComponent(() => <App services={services} />);
}
