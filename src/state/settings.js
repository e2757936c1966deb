import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { LANGUAGE_NAMES } from "../i18n/translator.js";
import { Refusal } from "../utils/refusal.js";

export const SETTING_RULES = {
  defaultWastePct: { quantity: "percent", least: 0, most: 100 },
  truckCapacityM3: { quantity: "volume", above: 0, most: 100 },
};

export function createSettings({ keyValues, deviceLocale }) {
  const { languages, usesImperial } = deviceLocale();
  const defaults = {
    language: languages.find((language) => language in LANGUAGE_NAMES) ?? "en",
    unitSystem: usesImperial ? "imperial" : "metric",
    defaultWastePct: 10,
    truckCapacityM3: 10,
    snapping: true,
  };
  const storage = createJSONStorage(() => keyValues);
  return createStore(persist(() => defaults, { name: "settings", version: 1, storage, skipHydration: true }));
}

export async function changeSettings(app, changes) {
  const before = app.settings.getState();
  try {
    await app.settings.setState(changes);
    if (changes.unitSystem) await app.store.setUnitSystemOfAllProjects(changes.unitSystem);
  } catch (error) {
    // If this write fails too, what is stored is still the earlier settings.
    await app.settings.setState(before).catch(() => {});
    throw new Refusal("storage.writeFailed", {}, { cause: error });
  }
}
