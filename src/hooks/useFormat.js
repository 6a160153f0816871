import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectNode } from "#src/store/session.js";
import { createFormatters } from "#src/utils/format.js";

// Intl formatters are slow to build, and every list row asks for them.
const formattersByKey = new Map();

/** Returns the formatters of utils/format.js for the language, the currency and the zone of `node` (default: selected). */
export const useFormat = (node) => {
  const { language } = useTranslation().i18n;
  const currency = useSelector((state) => state.session.organization?.currency ?? "USD");
  const timezone = useSelector((state) => (node ?? selectNode(state))?.timezone ?? "UTC");
  const key = `${language} ${currency} ${timezone}`;
  if (!formattersByKey.has(key)) {
    const locale = `${language}-${getLocales()[0].regionCode ?? "US"}`;
    formattersByKey.set(key, createFormatters({ language, locale, currency, timezone }));
  }
  return formattersByKey.get(key);
};
