import { SCENES } from "../../dev/scenes/index.js";
import { thinOut } from "../../src/utils/lists.js";

/** Carries the phone round the toy house, and calls `shoot` at `count` places. */
export async function goRoundObject({ simulator }, count, shoot) {
  for (const [index, { at, towards }] of thinOut(SCENES.smallObject().walks.smallObject, count).entries()) {
    simulator.standAt(at);
    simulator.lookAt(towards);
    await shoot(index);
  }
}
