import { getLocales } from "expo-localization";

export function deviceLocale() {
  const locales = getLocales();
  return {
    languages: locales.map((locale) => locale.languageCode),
    // The third system, "uk", drives in miles but builds in metres.
    usesImperial: locales[0].measurementSystem === "us",
  };
}
