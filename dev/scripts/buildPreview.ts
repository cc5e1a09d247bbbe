import { runExpo } from './expoCli';

runExpo(['export', '--platform', 'web', '--no-minify'], 'dev');
console.log('Built the browser preview in dev/dist.');
