// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '../language';
import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function collectResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, tables]) => [name, tables[language]]),
  );
}

/** Returns an instance that is ready at once, because all resources are bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, collectResources(code)])),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
