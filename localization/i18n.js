import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

/** Omits a sentence's full stop after an interpolated value that ends with one, such as "a. m.". */
const FULL_STOP_PROCESSOR = {
  type: 'postProcessor',
  name: 'fullStop',
  process(translation, _keys, options) {
    let text = translation;
    for (const value of Object.values(options)) {
      if (typeof value === 'string' && value.endsWith('.')) {
        text = text.split(`${value}.`).join(value);
      }
    }
    return text;
  },
};

export const i18n = createInstance();

i18n.use(initReactI18next);
i18n.use(FULL_STOP_PROCESSOR);
i18n.init({
  resources: { en: { ...en } },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  postProcess: FULL_STOP_PROCESSOR.name,
  // React Native displays strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('capitalize', (text) => text.charAt(0).toUpperCase() + text.slice(1));
