import { faceCountOf } from "../../geometry/mesh.js";
import { stage } from "../../utils/jobs.js";
import { sharesOfColour } from "../../utils/ramps.js";
import { nameOfPart, nameOfPicture, pictureFiles, rounded, unitsNote } from "./parts.js";
import { piecesOf, textRows } from "./pieces.js";
import { storedZip } from "./storedZip.js";

const headerOf = (mesh) => `#usda 1.0
(
  defaultPrim = "Model"
  doc = "Tumstock model, ${unitsNote(mesh)}"
  metersPerUnit = 1
  upAxis = "Y"
)

def Xform "Model" (kind = "component") {`;

// USD takes a plain colour as linear light.
const SRGB_GAMMA = 2.2;

const materialPath = (index) => `/Model/${nameOfPart(index)}Material`;

function pictureShaders(part, index) {
  return `
    def Shader "Place" {
      uniform token info:id = "UsdPrimvarReader_float2"
      string inputs:varname = "st"
      float2 outputs:result
    }
    def Shader "Picture" {
      uniform token info:id = "UsdUVTexture"
      asset inputs:file = @${nameOfPicture(part, index)}@
      float2 inputs:st.connect = <${materialPath(index)}/Place.outputs:result>
      token inputs:sourceColorSpace = "sRGB"
      token inputs:wrapS = "clamp"
      token inputs:wrapT = "clamp"
      float3 outputs:rgb
    }`;
}

function diffuseInput(part, index) {
  if (part.picture) return `color3f inputs:diffuseColor.connect = <${materialPath(index)}/Picture.outputs:rgb>`;
  const linear = sharesOfColour(part.colour).map((share) => rounded(share ** SRGB_GAMMA));
  return `color3f inputs:diffuseColor = (${linear.join(", ")})`;
}

function materialOf(part, index) {
  return `
  def Material "${nameOfPart(index)}Material" {
    token outputs:surface.connect = <${materialPath(index)}/Surface.outputs:surface>
    def Shader "Surface" {
      uniform token info:id = "UsdPreviewSurface"
      ${diffuseInput(part, index)}
      float inputs:roughness = 1
      token outputs:surface
    }${part.picture ? pictureShaders(part, index) : ""}
  }`;
}

function uvContents({ uvs }) {
  const uvAt = (vertex) => `(${rounded(uvs[2 * vertex])},${rounded(uvs[2 * vertex + 1])})`;
  return ["\n    texCoord2f[] primvars:st = [", textRows(uvs.length / 2, ",", uvAt), '] (interpolation = "vertex")'];
}

function meshContents(part, index) {
  const { positions, faces } = part;
  const cornersAt = (face) => `${faces[3 * face]},${faces[3 * face + 1]},${faces[3 * face + 2]}`;
  const pointAt = (vertex) =>
    `(${rounded(positions[3 * vertex])},${rounded(positions[3 * vertex + 1])},${rounded(positions[3 * vertex + 2])})`;
  return [
    `
  def Mesh "${nameOfPart(index)}" (prepend apiSchemas = ["MaterialBindingAPI"]) {
    rel material:binding = <${materialPath(index)}>
    uniform token subdivisionScheme = "none"
    int[] faceVertexCounts = [3`,
    ",3".repeat(faceCountOf(part) - 1),
    "]\n    int[] faceVertexIndices = [",
    textRows(faceCountOf(part), ",", cornersAt),
    "]\n    point3f[] points = [",
    textRows(positions.length / 3, ",", pointAt),
    "]",
    ...(part.picture ? uvContents(part) : []),
    "\n  }",
  ];
}

/** A job that gives the bytes of parts as a USDZ file. Every part has at least one face. */
export function* writeUsdz(parts) {
  const contents = parts.flatMap((part, index) => [materialOf(part, index), ...meshContents(part, index)]);
  const pieces = yield* stage(0, 0.5, piecesOf([headerOf(parts[0]), ...contents, "\n}\n"]));
  return yield* stage(0.5, 1, storedZip([{ name: "model.usda", pieces }, ...pictureFiles(parts)]));
}
