import "./pluralRules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { formatCalendarDate } from "#src/utils/format.js";
import { bundles as en } from "./en/bundles.js";
import { bundles as es } from "./es/bundles.js";

const BUNDLES_BY_LANGUAGE = { en, es };

export const getDeviceLanguage = () =>
  getLocales().find((locale) => locale.languageCode in BUNDLES_BY_LANGUAGE)?.languageCode ?? "en";

const i18n = createInstance().use(initReactI18next);
i18n.init({ lng: getDeviceLanguage(), fallbackLng: "en", resources: {}, interpolation: { escapeValue: false } });

// Bundles merge deeply, so each module adds its own `errors`, `fieldErrors`, `audit` and `notices`.
for (const [language, bundles] of Object.entries(BUNDLES_BY_LANGUAGE)) {
  for (const bundle of bundles) i18n.addResourceBundle(language, "translation", bundle, true, true, { skipCopy: true });
}

// "{{date, day}}" formats a "YYYY-MM-DD" parameter.
i18n.services.formatter.add("day", formatCalendarDate);

export default i18n;
