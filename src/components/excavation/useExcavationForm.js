import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { changeExcavation } from "../../state/excavation/edits.js";
import { EXCAVATION_RULES } from "../../state/excavation/fieldRules.js";
import { reportFailure } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import { useNumberForm } from "../forms/useNumberForm.js";
import { useAttempt } from "./useAttempt.js";

/** An excavation's fields, which are saved as they are typed. Gives `{ field, isValid, isBusy, failure, retry }`. */
export function useExcavationForm(excavation) {
  const app = useApp();
  const navigation = useNavigation();
  const [onEntry] = useState(excavation);
  const { field, values, isValid } = useNumberForm(EXCAVATION_RULES, onEntry);

  // A field that is not valid keeps what it had on entry: on the way to "150", "15" was valid, and must not stay.
  const toSave = Object.fromEntries(Object.keys(EXCAVATION_RULES).map((name) => [name, values[name] ?? onEntry[name]]));

  async function save() {
    try {
      await changeExcavation(app, excavation.captureId, toSave);
    } catch (error) {
      // The screen shows a failure in place of its figures, but the user may have left it by now.
      if (!navigation.isFocused()) reportFailure(app, error);
      throw error;
    }
  }
  const isBusy = Object.keys(toSave).some((name) => toSave[name] !== excavation[name]);
  return { field, isValid, isBusy, ...useAttempt(JSON.stringify(toSave), save) };
}
