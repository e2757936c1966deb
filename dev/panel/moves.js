import { toRadians } from "../../src/geometry/angles.js";
import { transformDirection, turnAndShift } from "../../src/geometry/transform.js";
import { add, moveAlong, normalize, subtract } from "../../src/geometry/vector3.js";
import { directionOf } from "../scenes/walks.js";

const STEP_M = 0.1;
const TURN_RAD = toRadians(4);
const FINE_SHARE = 0.1;
const STEEPEST_RAD = toRadians(89);

// A step is to the right, up and back; a turn is to the left and up.
export const MOVES = [
  { code: "KeyQ", cap: "Q", label: "Lower the phone", step: [0, -1, 0] },
  { code: "KeyW", cap: "W", label: "Step forward", step: [0, 0, -1] },
  { code: "KeyE", cap: "E", label: "Raise the phone", step: [0, 1, 0] },
  { code: "ArrowUp", cap: "↑", label: "Look up", turn: [0, 1] },
  { code: "KeyA", cap: "A", label: "Step left", step: [-1, 0, 0] },
  { code: "KeyS", cap: "S", label: "Step back", step: [0, 0, 1] },
  { code: "KeyD", cap: "D", label: "Step right", step: [1, 0, 0] },
  { code: "ArrowLeft", cap: "←", label: "Look left", turn: [1, 0] },
  { code: "ArrowDown", cap: "↓", label: "Look down", turn: [0, -1] },
  { code: "ArrowRight", cap: "→", label: "Look right", turn: [-1, 0] },
];

export function makeMove(simulator, { step = [0, 0, 0], turn: [left, up] = [0, 0] }, isFine) {
  const share = isFine ? FINE_SHARE : 1;
  const { pose } = simulator.state();
  const [x, y, z] = normalize(subtract(pose.towards, pose.at));
  const heading = Math.atan2(-x, -z) + left * share * TURN_RAD;
  const pitch = Math.max(-STEEPEST_RAD, Math.min(STEEPEST_RAD, Math.asin(y) + up * share * TURN_RAD));
  const at = moveAlong(pose.at, transformDirection(turnAndShift(heading, [0, 0, 0]), step), share * STEP_M);
  simulator.standAt(at);
  simulator.lookAt(add(at, directionOf(heading, pitch)));
}

/** Listens in the app's window and in the one around it. Returns the function that stops it. */
export function steerByKeys(simulator) {
  function onKeyDown(event) {
    const move = MOVES.find(({ code }) => code === event.code);
    const isTyping = event.target.matches(":read-write");
    if (!move || isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    makeMove(simulator, move, event.shiftKey);
  }

  const listening = new AbortController();
  for (const target of [window, window.parent]) {
    target.addEventListener("keydown", onKeyDown, { signal: listening.signal });
  }
  return () => listening.abort();
}
