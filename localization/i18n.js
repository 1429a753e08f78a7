import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en } },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native displays strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('capitalize', (text) => text.charAt(0).toUpperCase() + text.slice(1));
