// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishTexts } from './en/texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: englishTexts } },
  initAsync: false,
  // React Native renders text literally, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
