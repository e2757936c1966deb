// What a user does on the stake-out screens, in the yard.
import { fireEvent, screen } from "@testing-library/react-native";
import { PIN_PLACES } from "../../dev/drift/simulateDrift.js";
import { SCENES } from "../../dev/scenes/index.js";
import { YARD } from "../../dev/scenes/yard.js";
import { fromPlan } from "../../src/geometry/vector2.js";
import { aimAt, holdStill, openApp, settle } from "./user.js";

export const openYard = (options) => openApp({ scene: SCENES.yard(), meshEdgeM: 0.4, ...options });

export const aimAtGround = (device, place) => aimAt(device, fromPlan(place, YARD.heightAt(...place)));

/** Aims at a place, presses the button with this label, and holds still until its averaged pin is taken. */
export async function sight(device, place, label) {
  await aimAtGround(device, place);
  fireEvent.press(screen.getByLabelText(label));
  await settle();
  while (screen.queryByText("Hold still")) await holdStill(device);
  await settle();
}

export async function pinKerbs(device, places = PIN_PLACES) {
  for (const place of places) await sight(device, place, /^Pin [AB][12]$/);
}
