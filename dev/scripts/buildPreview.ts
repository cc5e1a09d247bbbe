import { buildPreview } from './expoCli';

buildPreview();
console.log('Built the browser preview in dev/dist.');
