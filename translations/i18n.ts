import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    /** directorNamespaces.ts and index.slip.ts load the namespaces that `en` omits. */
    resources: typeof en &
      typeof import('./en/director') & {slip: typeof import('./en/slip.json')};
  }
}

export const i18n = i18next.use(initReactI18next);

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: {en: {...en}},
  initAsync: false,
  // React escapes rendered text.
  interpolation: {escapeValue: false},
});
