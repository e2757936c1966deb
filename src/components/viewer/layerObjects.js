// A layer is one of:
//   { scan, colour }                    a mesh or dense points in one colour. With `liesOnScan`, it shows over another
//   { scan, ramp, from, to }            coloured by height, with a ramp that utils/ramps.js names
//   { scan, ramp, from, to, values }    coloured by a Float32Array with a value for each vertex. NaN takes `colour`
//   { scan, picturePath }               a mesh with `uvs`, counted from the bottom left of a stored picture
//   { lines, colour }                   lists of points, hidden where a scan lies before them
import { pairs } from "d3-array";
import { BufferAttribute, BufferGeometry, Mesh, Points } from "three";
import { LineMaterial } from "three/examples/jsm/lines/LineMaterial.js";
import { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";
import { LineSegmentsGeometry } from "three/examples/jsm/lines/LineSegmentsGeometry.js";
import { isMesh } from "../../geometry/mesh.js";
import { scanMaterial } from "./scanMaterial.js";

const LINE_WIDTH_PT = 1.3;
// What lies on a rough scan would sink into it. Moved this share of the way to the eye, it keeps its place on screen.
const FACE_LIFT = 0.005;
const LINE_LIFT = 0.008;

function scanObject(layer, heightPx) {
  const { scan, values } = layer;
  const geometry = new BufferGeometry().setAttribute("position", new BufferAttribute(scan.positions, 3));
  if (values) geometry.setAttribute("value", new BufferAttribute(values, 1));
  if (layer.picturePath) geometry.setAttribute("uv", new BufferAttribute(scan.uvs, 2));
  const material = scanMaterial(layer, heightPx);
  if (isMesh(scan)) return new Mesh(geometry.setIndex(new BufferAttribute(scan.faces, 1)), material);
  return new Points(geometry.setAttribute("normal", new BufferAttribute(scan.normals, 3)), material);
}

function linesObject({ lines, colour }, pixelsPerPoint) {
  const segmentEnds = lines.flatMap((line) => pairs(line)).flat(2);
  const material = new LineMaterial({ color: colour, linewidth: LINE_WIDTH_PT * pixelsPerPoint });
  return new LineSegments2(new LineSegmentsGeometry().setPositions(segmentEnds), material);
}

export function objectOfLayer(layer, { heightPx, pixelsPerPoint }) {
  const object = layer.lines ? linesObject(layer, pixelsPerPoint) : scanObject(layer, heightPx);
  // To cull, three would first go through every vertex without a pause.
  object.frustumCulled = false;
  return object;
}

export function liftTowards(eye, { layer, object }) {
  if (!layer.lines && !layer.liesOnScan) return;
  const lift = layer.lines ? LINE_LIFT : FACE_LIFT;
  object.position.copy(eye).multiplyScalar(lift);
  object.scale.setScalar(1 - lift);
}

export function freeObject(object) {
  object.removeFromParent();
  object.geometry.dispose();
  object.material.dispose();
}
