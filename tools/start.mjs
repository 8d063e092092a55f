// `npm start` on a fresh clone: nothing may be imported from npm until the packages are there.
import { installIfMissing } from './install.mjs';

installIfMissing();
const tsx = await import('tsx/cjs/api');
tsx.require('./expo/start-web.ts', import.meta.url);
