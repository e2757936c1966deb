import { Buffer } from "node:buffer";
import { createElement, useEffect, useEffectEvent } from "react";
import { Matrix4 } from "three";
import { PHONE_SIZE } from "../../dev/sensor/createSimulator.js";
import { placeInView } from "../../src/geometry/projection.js";

// The WebGL calls that throw in expo-gl on a phone.
const MISSING_CALLS =
  /^(getBufferSubData|getFramebufferAttachmentParameter|getRenderbufferParameter|renderbufferStorageMultisample|getUniform|getVertexAttrib\w*|\w+Sync\w*|getActiveUniformBlockParameter|getTexParameter|compressedTex\w+)$/;
const FLOAT_MAT4 = 0x8b5c;
const MATRICES = ["projectionMatrix", "modelViewMatrix"];

/** A WebGL context that draws nothing. `state` counts its frames and buffers, and keeps the camera's matrices. */
function createContext(state) {
  const programFacts = { ACTIVE_UNIFORMS: MATRICES.length, ACTIVE_ATTRIBUTES: 0 };
  const parameters = { VERSION: "OpenGL ES 3.0", VIEWPORT: [0, 0, 0, 0], SCISSOR_BOX: [0, 0, 0, 0] };
  const known = {
    drawingBufferWidth: PHONE_SIZE.width,
    drawingBufferHeight: PHONE_SIZE.height,
    getParameter: (name) => parameters[name] ?? (name.endsWith("SIZE") ? 4096 : 16),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_, name) => programFacts[name] ?? true,
    getActiveUniform: (_, index) => ({ name: MATRICES[index], type: FLOAT_MAT4 }),
    getUniformLocation: (_, name) => name,
    getProgramInfoLog: () => "",
    getShaderInfoLog: () => "",
    getExtension: () => null,
    uniformMatrix4fv: (name, _, values) => (state[name] = new Matrix4().fromArray(values)),
    drawElements: () => (state.viewProjection = state.projectionMatrix.clone().multiply(state.modelViewMatrix)),
    drawArrays: () => known.drawElements(),
    createBuffer: () => ({ number: ++state.bufferCount }),
    deleteBuffer: () => state.bufferCount--,
    clearColor: (red, green, blue) => (state.backdrop = [red, green, blue]),
    endFrameEXP: () => state.frameCount++,
  };
  return new Proxy(known, {
    get(_, name) {
      if (name in known) return known[name];
      if (MISSING_CALLS.test(name)) throw new Error(`expo-gl lacks ${name}().`);
      return /^[A-Z]/.test(name) ? name : () => ({});
    },
  });
}

/** The gl service with no GPU behind it. `state` and `pixelOf(point)` tell a test what it has drawn. */
export function createTestGl() {
  const state = { frameCount: 0, bufferCount: 0, viewProjection: null };

  function View({ onContextCreate, ...props }) {
    const start = useEffectEvent(() => onContextCreate(createContext(state)));
    useEffect(() => {
      state.viewProjection = null;
      start();
    }, []);
    return createElement("View", { testID: "gl", ...props });
  }

  return {
    View,
    loadTexture: jest.fn(async (path) => ({ localUri: path, width: 4, height: 4 })),
    snapshot: async (_, { width, height }) => ({ bytes: Buffer.from("a drawn model"), width, height }),
    state,
    pixelOf(point) {
      const [x, y] = placeInView({ viewProjection: state.viewProjection.toArray(), ...PHONE_SIZE }, point);
      return { x, y };
    },
  };
}
