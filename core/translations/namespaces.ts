// Each export is one i18next namespace.
export { area } from './area';
export { common } from './common';
export { session } from './session';
export { settings } from './settings';
export { welcome } from './welcome';
export { weather } from './weather';
export { posts } from './posts';
