import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { changeExcavation } from "../../state/excavation/edits.js";
import { reportFailure } from "../../state/failures.js";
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
  const navigation = useNavigation();
  const [onEntry] = useState(excavation);
  const { field, values, isValid } = useNumberForm(RULES, onEntry);

  // A field that is not valid keeps what it had on entry: on the way to "150", "15" was valid, and must not stay.
  const toSave = Object.fromEntries(Object.keys(RULES).map((name) => [name, values[name] ?? onEntry[name]]));

  async function save() {
    try {
      await changeExcavation(app, excavation.captureId, toSave);
    } catch (error) {
      // The screen shows a failure in place of its figures, but the user may have left it by now.
      if (!navigation.isFocused()) reportFailure(app, error);
      throw error;
    }
  }
  return { field, isValid, ...useAttempt(JSON.stringify(toSave), save) };
}
