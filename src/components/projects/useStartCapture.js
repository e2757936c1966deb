import { useNavigation } from "@react-navigation/native";
import { screenOf } from "../../state/captureKinds/index.js";
import { createCapture } from "../../state/captures.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { readRecord } from "../../state/records.js";
import { useSpaceCheck } from "./useSpaceCheck.js";

/** Gives `startCapture(kindName)`, which puts a new capture's first screen in place of this one. */
export function useStartCapture() {
  const app = useApp();
  const format = useFormat();
  const navigation = useNavigation();
  const afterSpaceCheck = useSpaceCheck();

  return (kindName) =>
    afterSpaceCheck(async () => {
      const captureId = await createCapture(app, kindName, format);
      navigation.replace(screenOf(await readRecord(app, captureId)), { captureId });
    });
}
