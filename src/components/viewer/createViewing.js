import { pick } from "../../geometry/scans/pick.js";
import { Refusal } from "../../utils/refusal.js";
import {
  cameraOf,
  centredOn,
  middleOf,
  orbitAround,
  panned,
  rayThrough,
  SLANTING,
  STRAIGHT_DOWN,
  turned,
  viewProjectionOf,
  zoomed,
} from "./orbit.js";
import { createPainter } from "./painter.js";

// However much the controls cover, the model gets this share of the view's width and height.
const LEAST_FRAME_SHARE = 0.4;

function frameIn({ width, height }, { top = 0, right = 0, bottom = 0 } = {}) {
  return {
    x: 0,
    y: top,
    width: Math.max(LEAST_FRAME_SHARE * width, width - right),
    height: Math.max(LEAST_FRAME_SHARE * height, height - top - bottom),
  };
}

/**
 * All of a Viewer that changes without a React render: where the eye is, and when to draw.
 * `gl` is the service. `onView` gets the `{ viewProjection, width, height }` of every picture that is drawn.
 */
export function createViewing(gl, { onView, onFailure }) {
  let props = null;
  let frame = null;
  let painter = null;
  let frameRequest = null;
  // Until the user moves the eye, it follows the bounds and the frame at these angles.
  let angles = {};
  let movedOrbit = null;

  const anglesNow = () => ({ heading: props.heading ?? 0, pitch: props.pitch ?? SLANTING, ...angles });
  const orbit = () => movedOrbit ?? orbitAround(props.bounds, frame, anglesNow());

  // No button or error boundary catches what a frame or a new context throws, and a release would end on it.
  const reportingFailure = (work) => (argument) => {
    try {
      work(argument);
    } catch (error) {
      onFailure(error);
    }
  };

  function draw() {
    cancelAnimationFrame(frameRequest);
    frameRequest = null;
    if (!painter) return;
    const camera = cameraOf(orbit(), frame, { x: 0, y: 0, ...props.size }, props.bounds);
    painter.draw(camera, props.clipBox);
    onView({ viewProjection: viewProjectionOf(camera), ...props.size });
  }

  function drawSoon() {
    if (painter) frameRequest ??= requestAnimationFrame(reportingFailure(draw));
  }

  function showLayers() {
    const pictures = painter?.show(props.layers);
    if (!pictures) return;
    drawSoon();
    Promise.all(pictures.map((picture) => picture.then(drawSoon))).catch((cause) =>
      onFailure(new Refusal("storage.fileMissing", {}, { cause })),
    );
  }

  function update(next) {
    const hasChanged = ["bounds", "clipBox", "heading"].some((name) => next[name] !== props?.[name]);
    props = next;
    frame = frameIn(props.size, props.covered);
    showLayers();
    if (hasChanged) drawSoon();
  }

  function detach() {
    painter?.free();
    painter = null;
  }

  function attach(context) {
    painter = createPainter(context, { heightPt: props.size.height, loadTexture: gl.loadTexture });
    showLayers();
  }

  function moveTo(next) {
    movedOrbit = next;
    drawSoon();
  }

  function lookFrom(nextAngles) {
    angles = nextAngles;
    moveTo(props.clipBox ? orbitAround(props.clipBox, frame, anglesNow()) : null);
  }

  const pickAt = (place) => props.pickIndex && pick(props.pickIndex, rayThrough(orbit(), frame, place), props.clipBox);

  function centreOn(place) {
    const point = pickAt(place);
    if (point) moveTo(centredOn(orbit(), point));
  }

  async function snapshot() {
    if (!painter) return null;
    draw();
    const { context } = painter;
    const { scale } = props;
    const { x, y, width, height } = frame;
    const viewProjection = viewProjectionOf(cameraOf(orbit(), frame, frame, props.bounds));
    const inPixels = (points) => Math.floor((points * context.drawingBufferHeight) / props.size.height);
    const fromBottom = props.size.height - y - height;
    const rect = { x: inPixels(x), y: inPixels(fromBottom), width: inPixels(width), height: inPixels(height) };
    // It fails if the view goes away meanwhile, and then there is no picture to take.
    const picture = await gl.snapshot(context, rect).catch(() => null);
    return picture && { ...picture, viewProjection, scale };
  }

  return {
    update,
    attach: reportingFailure(attach),
    detach,
    drawSoon,
    pickAt,
    centreOn,
    snapshot,
    turn: (drag) => moveTo(turned(orbit(), drag)),
    pan: (drag) => moveTo(panned(orbit(), frame, drag)),
    zoom(factor) {
      // Towards the surface in the middle, so that the eye neither stops short of it nor passes through it.
      centreOn(middleOf(frame));
      moveTo(zoomed(orbit(), factor));
    },
    showTop: () => lookFrom({ heading: props.bounds.heading ?? 0, pitch: STRAIGHT_DOWN }),
    reset: () => lookFrom({}),
  };
}
