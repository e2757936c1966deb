import { I18n, useMakePlural as pluralizerFrom } from "i18n-js";
import { ru as russianPlurals } from "make-plural";
import * as en from "./en/index.js";
import * as ru from "./ru/index.js";
import * as sv from "./sv/index.js";

export const MESSAGES = { en: { ...en }, sv: { ...sv }, ru: { ...ru } };
export const LANGUAGE_NAMES = { en: "English", sv: "Svenska", ru: "Русский" };

// In one pass, so that a name with "%{…}" or "$&" in it stays as the user typed it.
function fillBlanks(_i18n, message, values) {
  return message.replace(/%\{(\w+)\}/g, (_blank, name) => values[name]);
}

export function createTranslator(language) {
  const i18n = new I18n({}, { locale: language });
  i18n.translations = MESSAGES;
  i18n.interpolate = fillBlanks;
  i18n.pluralization.register("ru", pluralizerFrom({ pluralizer: russianPlurals }));

  // A long table asks for the same few words on every row.
  const fixedMessages = new Map();
  return function translate(key, values) {
    if (values) return i18n.t(key, values);
    if (!fixedMessages.has(key)) fixedMessages.set(key, i18n.t(key));
    return fixedMessages.get(key);
  };
}
