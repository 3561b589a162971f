// Each export is one i18next namespace.
export { common } from './common';
