import { runExpo } from './expoCli';

runExpo(['export', 'dev', '--platform', 'web', '--no-minify']);
console.log('Built the browser preview in dev/dist.');
