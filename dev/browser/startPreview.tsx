import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from './createBrowserServices';
import { addSampleClimbs } from '../samples/addSampleClimbs';

export async function startPreview(): Promise<void> {
  const services = await createBrowserServices();
  if (new URLSearchParams(location.search).has('sample')) await addSampleClimbs(services);
  registerRootComponent(() => <App services={services} />);
}
