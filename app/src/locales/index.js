// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { LANGUAGES } from "@soraseki/domain/languages.js";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as topics from "./topics";

export const phoneLanguage = () =>
    getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ??
    LANGUAGES[0];

const wordsIn = (language) =>
    Object.fromEntries(Object.entries(topics).map(([topic, words]) => [topic, words[language]]));

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: phoneLanguage(),
    resources: Object.fromEntries(
        LANGUAGES.map((language) => [language, { translation: wordsIn(language) }]),
    ),
    // React already treats every string as text.
    interpolation: { escapeValue: false },
});
