// Each export is one i18next namespace.
export { area } from './area';
export { brief } from './brief';
export { business } from './business';
export { common } from './common';
export { directoryEditor } from './directoryEditor';
export { emergency } from './emergency';
export { map } from './map';
export { moderation } from './moderation';
export { legal } from './legal';
export { news } from './news';
export { notices } from './notices';
export { notifications } from './notifications';
export { posts } from './posts';
export { session } from './session';
export { settings } from './settings';
export { weather } from './weather';
export { welcome } from './welcome';
