import { Plane, Scene, Texture, Vector3, WebGLRenderer } from "three";
import { shallow } from "zustand/shallow";
import { UP } from "../../geometry/vector3.js";
import { pause } from "../../utils/jobs.js";
import { createQueue } from "../../utils/queue.js";
import { colours } from "../../utils/theme.js";
import { freeObject, liftTowards, objectOfLayer } from "./layerObjects.js";
import { showPicture } from "./scanMaterial.js";

// A photo model may be black or white, so it stands against a middle tone.
const PHOTO_BACKDROP = "#74839B";

function createRenderer(context) {
  // expo-gl has no canvas, and this is all that three asks of one.
  const canvas = {
    width: context.drawingBufferWidth,
    height: context.drawingBufferHeight,
    addEventListener() {},
    removeEventListener() {},
  };
  const renderer = new WebGLRenderer({ canvas, context });
  // To sort, three would first go through every vertex without a pause.
  renderer.sortObjects = false;
  return renderer;
}

function planesAround({ min, max, heading = 0 }) {
  return [0, 1, 2].flatMap((axis) => {
    const inwards = new Vector3().setComponent(axis, 1).applyAxisAngle(new Vector3(...UP), heading);
    return [new Plane(inwards, -min[axis]), new Plane(inwards.clone().negate(), max[axis])];
  });
}

/** Draws layers (see layerObjects.js) with three, in one expo-gl context that is `heightPt` high. */
export function createPainter(context, { heightPt, loadTexture }) {
  const renderer = createRenderer(context);
  const scene = new Scene();
  const heightPx = context.drawingBufferHeight;
  const inTurn = createQueue();
  let shown = [];

  // expo-gl decodes a picture on the JavaScript thread, so they go one at a time with a pause between.
  async function loadPicture({ layer, object }) {
    const image = object.parent && (await loadTexture(layer.picturePath));
    if (!object.parent) return;
    const texture = new Texture(image);
    texture.needsUpdate = true;
    renderer.initTexture(texture);
    showPicture(object.material, texture);
    await pause(0);
  }

  /** Gives null if these layers are shown already, and else a promise for each picture that is on its way. */
  function show(layers) {
    const kept = shown.filter((entry) => layers.some((layer) => shallow(layer, entry.layer)));
    const gone = shown.filter((entry) => !kept.includes(entry));
    const added = layers
      .filter((layer) => !kept.some((entry) => shallow(layer, entry.layer)))
      .map((layer) => ({ layer, object: objectOfLayer(layer, { heightPx, pixelsPerPoint: heightPx / heightPt }) }));
    if (gone.length + added.length === 0) return null;

    for (const { object } of gone) freeObject(object);
    for (const { object } of added) scene.add(object);
    shown = [...kept, ...added];
    return added.filter(({ layer }) => layer.picturePath).map((entry) => inTurn(() => loadPicture(entry)));
  }

  function draw(camera, clipBox) {
    for (const entry of shown) liftTowards(camera.position, entry);
    renderer.clippingPlanes = clipBox ? planesAround(clipBox) : [];
    renderer.setClearColor(shown.some(({ layer }) => layer.picturePath) ? PHOTO_BACKDROP : colours.ink.soft);
    renderer.render(scene, camera);
    context.endFrameEXP();
  }

  function free() {
    show([]);
    renderer.dispose();
  }

  return { context, show, draw, free };
}
