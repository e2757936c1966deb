import {
  AmbientLight,
  BufferAttribute,
  BufferGeometry,
  CanvasTexture,
  Color,
  DirectionalLight,
  DoubleSide,
  Mesh,
  MeshLambertMaterial,
  PlaneGeometry,
  RepeatWrapping,
  Scene,
  SRGBColorSpace,
} from "three";
import { groups } from "d3-array";
import { add, moveAlong } from "../../src/geometry/vector3.js";
import { meshOfShape } from "../scenes/sampling.js";
import { seededRandom } from "../seededRandom.js";

const SKY = "#A9CFF0";
const SCAN_COLOUR = "#D8D2C6";
const POSTER_SIZE_M = [0.8, 0.6];
const POSTER_LIFT_M = 0.002;
const GRAIN_PIXELS = 32;

export function geometryOf({ positions, faces }) {
  return new BufferGeometry()
    .setAttribute("position", new BufferAttribute(positions, 3))
    .setIndex(new BufferAttribute(faces, 1));
}

function drawnTexture(width, height, draw) {
  const canvas = new OffscreenCanvas(width, height);
  draw(canvas.getContext("2d"));
  return Object.assign(new CanvasTexture(canvas), { colorSpace: SRGBColorSpace });
}

/** A faint mottle, without which nobody could see that the phone moves over a lawn or a wall. */
function grainTexture() {
  const random = seededRandom(1);
  const texture = drawnTexture(GRAIN_PIXELS, GRAIN_PIXELS, (pen) => {
    for (let pixel = 0; pixel < GRAIN_PIXELS ** 2; pixel++) {
      pen.fillStyle = `hsl(0 0% ${random.between(95, 100)}%)`;
      pen.fillRect(pixel % GRAIN_PIXELS, Math.floor(pixel / GRAIN_PIXELS), 1, 1);
    }
  });
  return Object.assign(texture, { wrapS: RepeatWrapping, wrapT: RepeatWrapping });
}

/** Throws the grain on at a slant, so that it falls on floors and walls alike. */
function grainPlacesOf(positions) {
  const places = [];
  for (let at = 0; at < positions.length; at += 3) {
    places.push(positions[at] + positions[at + 1] / 2, positions[at + 2] + positions[at + 1] / 2);
  }
  return new BufferAttribute(new Float32Array(places), 2);
}

function solidOf(mesh, color, grain) {
  const geometry = geometryOf(mesh).setAttribute("uv", grainPlacesOf(mesh.positions));
  return new Mesh(geometry, new MeshLambertMaterial({ color, map: grain, flatShading: true, side: DoubleSide }));
}

/** A mountain to the left, the sun to the right, and a word: any mirroring or turning shows. */
function posterOf({ text, centre, normal }) {
  const map = drawnTexture(400, 300, (pen) => {
    const fill = (colour, path) => Object.assign(pen, { fillStyle: colour }).fill(new Path2D(path));
    fill("#2B2B2E", "M0 0h400v300H0z");
    fill("#CFE6F5", "M10 10h380v280H10z");
    fill("#F2B632", "M285 70a35 35 0 1 1 0 1z");
    fill("#3F6B57", "M10 290V190L110 50l110 130 60-35 110 65v80z");
    Object.assign(pen, { fillStyle: "#FFFFFF", font: "bold 64px sans-serif" }).fillText(text, 36, 262);
  });
  const poster = new Mesh(new PlaneGeometry(...POSTER_SIZE_M), new MeshLambertMaterial({ map }));
  poster.position.fromArray(moveAlong(centre, normal, POSTER_LIFT_M));
  poster.lookAt(...add(centre, normal));
  return poster;
}

function lightFrom(direction, intensity) {
  const light = new DirectionalLight("#FFFFFF", intensity);
  light.position.fromArray(direction);
  return light;
}

/** A scene as three.js draws it. */
export function modelOfScene({ mesh, facets, posters }) {
  const grain = grainTexture();
  const solids = mesh
    ? [solidOf(mesh, SCAN_COLOUR, grain)]
    : groups(facets, (facet) => facet.colour).map(([colour, shape]) => solidOf(meshOfShape(shape), colour, grain));
  const lights = [new AmbientLight("#FFFFFF", 1.3), lightFrom([1, 3, 2.4], 2), lightFrom([-2, -1.4, -0.8], 1.2)];
  return Object.assign(new Scene(), { background: new Color(SKY) }).add(...solids, ...posters.map(posterOf), ...lights);
}

export function disposeModel(model) {
  model.traverse(({ geometry, material }) => {
    geometry?.dispose();
    material?.map?.dispose();
    material?.dispose();
  });
}
