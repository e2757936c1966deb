import { Group, Mesh, MeshBasicMaterial, PerspectiveCamera, WebGLRenderer } from "three";
import { toDegrees } from "../../src/geometry/angles.js";
import { compose, invertRigid } from "../../src/geometry/transform.js";
import { bytesOf } from "../standIns/blobs.js";
import { disposeModel, geometryOf, modelOfScene } from "./sceneModel.js";

const NEAR_M = 0.05;
const FAR_M = 100;
// Shrunk towards the eye, the noisy mesh looks the same but no longer dips into the surface.
const MESH_SHRINK = 0.98;

/** The live mesh as wires, of which only the blocks that changed are made anew. */
function createWires() {
  const material = new MeshBasicMaterial({ color: "#12C2E9", wireframe: true });
  const group = new Group();
  group.scale.setScalar(MESH_SHRINK);
  let shownMesh = null;

  function discard(wire) {
    wire?.removeFromParent().geometry.dispose();
  }

  function show({ mesh, frame }, eyePosition) {
    if (mesh !== shownMesh) [...group.children].forEach(discard);
    shownMesh = mesh;
    for (const { id, revision, transform } of mesh.list()) {
      let wire = group.getObjectByName(id);
      if (wire?.userData.revision !== revision) {
        discard(wire);
        wire = new Mesh(geometryOf(mesh.read(id)), material);
        group.add(Object.assign(wire, { name: id, userData: { revision }, matrixAutoUpdate: false }));
      }
      wire.matrix.fromArray(compose(invertRigid(frame), transform));
    }
    group.position.copy(eyePosition).multiplyScalar(1 - MESH_SHRINK);
  }

  return { group, show };
}

function cameraOf(eye, { width, height, focal }) {
  const camera = new PerspectiveCamera(toDegrees(2 * Math.atan2(height / 2, focal)), width / height, NEAR_M, FAR_M);
  camera.matrix.fromArray(eye).decompose(camera.position, camera.quaternion, camera.scale);
  return camera;
}

/** Draws what the simulated camera sees. All pictures share one WebGL context, which is made at first need. */
export function createPainter() {
  const wires = createWires();
  let renderer;
  let shown = {};

  function modelOf(scene) {
    if (scene !== shown.scene) {
      if (shown.model) disposeModel(shown.model);
      shown = { scene, model: modelOfScene(scene).add(wires.group) };
    }
    return shown.model;
  }

  /** Fills a canvas with the picture, or with the `[left, top, width, height]` of it that `crop` gives in pixels. */
  function paint(canvas, { scene, eye, lens, crop, live }) {
    const camera = cameraOf(eye, lens);
    if (crop) camera.setViewOffset(lens.width, lens.height, ...crop);
    wires.group.visible = Boolean(live?.mesh);
    if (live?.mesh) wires.show(live, camera.position);

    renderer ??= new WebGLRenderer();
    renderer.setSize(canvas.width, canvas.height, false);
    renderer.render(modelOf(scene), camera);
    canvas.getContext("2d").drawImage(renderer.domElement, 0, 0);
  }

  async function jpegOfView(scene, eye, lens) {
    const canvas = Object.assign(document.createElement("canvas"), { width: lens.width, height: lens.height });
    paint(canvas, { scene, eye, lens });
    // toBlob waits for the browser to be idle, which takes seconds beside a running camera.
    return bytesOf(await fetch(canvas.toDataURL("image/jpeg", 0.85)));
  }

  return { paint, jpegOfView };
}
