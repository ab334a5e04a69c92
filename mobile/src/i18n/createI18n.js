import 'intl-pluralrules';
import { addHonorific } from '@takkyu/core/common/honorific.js';
import { createInstance } from 'i18next';
import * as en from './en';
import * as ja from './ja';

const mergeSection = (areas, section) =>
  Object.assign({}, ...Object.values(areas).map((area) => area[section]));

// Each area declares the texts of its own error codes, which are looked up by code alone.
const toResource = (areas) => ({
  translation: {
    ...areas,
    errors: mergeSection(areas, 'errors'),
    fieldErrors: mergeSection(areas, 'fieldErrors'),
  },
});

export const resources = { en: toResource(en), ja: toResource(ja) };

export const createI18n = (language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources,
    initAsync: false,
    // React Native renders strings as plain text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('honorific', addHonorific);
  return i18n;
};
