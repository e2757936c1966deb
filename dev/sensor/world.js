import { meshOfShape } from "../scenes/sampling.js";
import { splitIntoBlocks } from "./blocks.js";

const INDEX_BLOCK_M = 0.7;
const MESH_BLOCK_M = 1.5;

/** A scene made ready for sensing: exact for hits and depth, and noisy for the mesh, which is built at first need. */
export function createWorld(scene, meshOptions) {
  let meshBlocks;
  return {
    scene,
    exactBlocks: splitIntoBlocks(scene.mesh ?? meshOfShape(scene.facets), INDEX_BLOCK_M),
    meshBlocks() {
      meshBlocks ??= splitIntoBlocks(scene.mesh ?? meshOfShape(scene.facets, meshOptions), MESH_BLOCK_M);
      return meshBlocks;
    },
  };
}
