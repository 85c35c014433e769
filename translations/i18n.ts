import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    /** Only index.slip.ts loads the `slip` namespace. */
    resources: typeof en & {slip: typeof import('./en/slip.json')};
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
