import 'intl-pluralrules';
import type { Language } from '@route-crew/core/text/units';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import shellEn from '../../assets/locales/shell.en.json';
import coursesEn from '../../assets/locales/courses.en.json';
import editorEn from '../../assets/locales/editor.en.json';
import runEn from '../../assets/locales/run.en.json';
import rentalEn from '../../assets/locales/rental.en.json';
import crewsEn from '../../assets/locales/crews.en.json';
import bodyEn from '../../assets/locales/body.en.json';
import watchEn from '../../assets/locales/watch.en.json';
import shellKo from '../../assets/locales/shell.ko.json';
import coursesKo from '../../assets/locales/courses.ko.json';
import editorKo from '../../assets/locales/editor.ko.json';
import runKo from '../../assets/locales/run.ko.json';
import rentalKo from '../../assets/locales/rental.ko.json';
import crewsKo from '../../assets/locales/crews.ko.json';
import bodyKo from '../../assets/locales/body.ko.json';
import watchKo from '../../assets/locales/watch.ko.json';

const en = {
  ...shellEn,
  ...coursesEn,
  ...editorEn,
  ...runEn,
  ...rentalEn,
  ...crewsEn,
  ...bodyEn,
  ...watchEn,
};

const ko = {
  ...shellKo,
  ...coursesKo,
  ...editorKo,
  ...runKo,
  ...rentalKo,
  ...crewsKo,
  ...bodyKo,
  ...watchKo,
};

export const deviceLanguage = (): Language =>
  getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';

export const i18n = createInstance();

// The English text is the key, so English needs entries only for its singulars.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: deviceLanguage(),
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
