// The files that the system's photogrammetry leaves. They are the app's input, so the app's writers have no part in them.
import { range } from "d3-array";
import { strToU8, zipSync } from "fflate";
import { boundsOfScan, faceCountOf, vertexCountOf } from "../../src/geometry/mesh.js";
import { transformPoint } from "../../src/geometry/transform.js";
import { pointAt } from "../../src/geometry/vector3.js";
import { finishJob } from "../../src/utils/jobs.js";
import { toyHouseFrontPng } from "./pictures.js";

const TEXTURE_NAME = "0/baked_mesh_tex0.png";
const MTL = `newmtl material\nmap_Kd model.usdz[${TEXTURE_NAME}]\n`;
const USDZ_ALIGNMENT_BYTES = 64;
// A zip entry's header, and that of the extra field which pads it.
const ENTRY_HEADER_BYTES = 30 + 4;
const PADDING_FIELD = 0x1986;

function objOf({ vertices, uvs, faces }) {
  return [
    "mtllib model.mtl",
    ...vertices.map((vertex) => `v ${vertex.join(" ")}`),
    ...uvs.map((uv) => `vt ${uv.join(" ")}`),
    "usemtl material",
    ...faces.map((face) => `f ${face.map((index) => `${index + 1}/${index + 1}`).join(" ")}`),
    "",
  ].join("\n");
}

function usdaOf({ vertices, uvs, faces }) {
  const tuples = (rows) => rows.map((row) => `(${row})`);
  return `#usda 1.0
(
  defaultPrim = "Object"
  metersPerUnit = 1
  upAxis = "Y"
)
def Xform "Object" {
  def Mesh "Mesh" (prepend apiSchemas = ["MaterialBindingAPI"]) {
    int[] faceVertexCounts = [${faces.map((face) => face.length)}]
    int[] faceVertexIndices = [${faces.flat()}]
    point3f[] points = [${tuples(vertices)}]
    texCoord2f[] primvars:st = [${tuples(uvs)}] (interpolation = "vertex")
    rel material:binding = </Object/Material>
  }
  def Material "Material" {
    token outputs:surface.connect = </Object/Material/Surface.outputs:surface>
    def Shader "Surface" {
      uniform token info:id = "UsdPreviewSurface"
      color3f inputs:diffuseColor.connect = </Object/Material/Texture.outputs:rgb>
      token outputs:surface
    }
    def Shader "Texture" {
      uniform token info:id = "UsdUVTexture"
      asset inputs:file = @${TEXTURE_NAME}@
      float2 inputs:st.connect = </Object/Material/Places.outputs:result>
      float3 outputs:rgb
    }
    def Shader "Places" {
      uniform token info:id = "UsdPrimvarReader_float2"
      string inputs:varname = "st"
      float2 outputs:result
    }
  }
}
`;
}

function usdzOf(entries) {
  const padded = {};
  let offset = 0;
  for (const [name, bytes] of Object.entries(entries)) {
    offset += ENTRY_HEADER_BYTES + name.length;
    const padding = new Uint8Array(USDZ_ALIGNMENT_BYTES - (offset % USDZ_ALIGNMENT_BYTES));
    padded[name] = [bytes, { extra: { [PADDING_FIELD]: padding } }];
    offset += padding.length + bytes.length;
  }
  return zipSync(padded, { level: 0 });
}

/** The model's files by name. The picture is laid on the mesh from the front, and `toModel` then moves it. */
export function modelFilesOf(mesh, toModel) {
  const { min, max } = finishJob(boundsOfScan(mesh));
  const points = range(vertexCountOf(mesh)).map((vertex) => pointAt(mesh.positions, vertex));
  const written = (values) => values.map((value) => value.toFixed(6));
  const model = {
    vertices: points.map((point) => written(transformPoint(toModel, point))),
    uvs: points.map((point) => written([0, 1].map((axis) => (point[axis] - min[axis]) / (max[axis] - min[axis])))),
    faces: range(faceCountOf(mesh)).map((face) => pointAt(mesh.faces, face)),
  };
  return {
    "model.obj": objOf(model),
    "model.mtl": MTL,
    "model.usdz": usdzOf({ "baked_mesh.usda": strToU8(usdaOf(model)), [TEXTURE_NAME]: toyHouseFrontPng() }),
  };
}
