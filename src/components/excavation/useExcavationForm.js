import { useState } from "react";
import { changeExcavation } from "../../state/excavation/edits.js";
import { useApp } from "../../state/hooks.js";
import { SETTING_RULES } from "../../state/settings.js";
import { useNumberForm } from "../forms/useNumberForm.js";
import { useAttempt } from "./useAttempt.js";

const RULES = {
  depthM: { quantity: "length", above: 0, most: 100 },
  workingSpaceM: { quantity: "length", least: 0, most: 100 },
  slopeHV: { quantity: "factor", least: 0, most: 10 },
  bulkFactor: { quantity: "factor", least: 1, most: 2 },
  truckCapacityM3: SETTING_RULES.truckCapacityM3,
};

/** An excavation's fields, which are saved as they are typed. Gives `{ field, isValid, failure, retry }`. */
export function useExcavationForm(excavation) {
  const app = useApp();
  const [onEntry] = useState(excavation);
  const { field, values, isValid } = useNumberForm(RULES, onEntry);

  // A field that is not valid keeps what it had on entry: on the way to "150", "15" was valid, and must not stay.
  const toSave = Object.fromEntries(Object.keys(RULES).map((name) => [name, values[name] ?? onEntry[name]]));
  const saving = useAttempt(JSON.stringify(toSave), () => changeExcavation(app, excavation.captureId, toSave));
  return { field, isValid, ...saving };
}
