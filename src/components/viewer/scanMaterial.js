import { ShaderMaterial } from "three";
import { isMesh } from "../../geometry/mesh.js";
import { POINT_SPACING_M } from "../../geometry/samples/surface.js";
import { RAMP_STOPS, RAMPS, sharesOfColour } from "../../utils/ramps.js";

const NEUTRAL_COLOUR = "#8E949E";
// Points overlap a little, so that they close into a surface.
const POINT_SIZE_M = 1.5 * POINT_SPACING_M;

const vertexShader = `
  #include <clipping_planes_pars_vertex>
  uniform float pointScale;
  varying vec3 viewPosition;
  varying vec3 pointNormal;
  varying vec2 placeInPicture;
  // A value times its weight, and that weight, which is 0 where the value is NaN.
  varying vec2 weighted;
  #ifdef HAS_VALUES
    attribute float value;
  #endif

  void main() {
    vec4 mvPosition = modelViewMatrix * vec4(position, 1.0);
    #include <clipping_planes_vertex>
    viewPosition = mvPosition.xyz;
    gl_Position = projectionMatrix * mvPosition;

    #ifdef HAS_VALUES
      // By its bits, since a shader compiler may take isnan() to be always false.
      bool isNumber = (floatBitsToUint(value) & 0x7FFFFFFFu) < 0x7F800000u;
      weighted = isNumber ? vec2(value, 1.0) : vec2(0.0);
    #else
      weighted = vec2(position.y, 1.0);
    #endif
    #ifdef HAS_PICTURE
      placeInPicture = uv;
    #endif
    #ifdef IS_POINTS
      pointNormal = normalMatrix * normal;
      gl_PointSize = max(2.0, pointScale * projectionMatrix[1][1] / gl_Position.w);
    #endif
  }`;

const fragmentShader = `
  #include <clipping_planes_pars_fragment>
  uniform vec3 colour;
  uniform vec3 ramp[RAMP_STOPS];
  uniform vec2 range;
  uniform sampler2D picture;
  varying vec3 viewPosition;
  varying vec3 pointNormal;
  varying vec2 placeInPicture;
  varying vec2 weighted;

  const vec3 TOWARDS_LIGHT = vec3(-0.36, 0.57, 0.74);
  const float AMBIENT_LIGHT = 0.5;
  const float FULL_LIGHT = 1.08;

  vec3 surfaceColour() {
    #ifdef HAS_RAMP
      if (weighted.y > 0.5) {
        float share = (weighted.x / weighted.y - range.x) / max(range.y - range.x, 1e-6);
        float place = clamp(share, 0.0, 0.9999) * float(RAMP_STOPS - 1);
        return mix(ramp[int(place)], ramp[int(place) + 1], fract(place));
      }
    #endif
    return colour;
  }

  void main() {
    // A face's normal is found here, which spares JavaScript a pass over the mesh.
    #ifdef IS_POINTS
      vec3 facing = pointNormal;
    #else
      vec3 facing = cross(normalize(dFdx(viewPosition)), normalize(dFdy(viewPosition)));
    #endif
    #include <clipping_planes_fragment>
    #ifdef HAS_PICTURE
      gl_FragColor = vec4(texture2D(picture, placeInPicture).rgb, 1.0);
    #else
      float light = mix(AMBIENT_LIGHT, FULL_LIGHT, max(0.0, dot(normalize(facing), TOWARDS_LIGHT)));
      gl_FragColor = vec4(light * surfaceColour(), 1.0);
    #endif
  }`;

/** The material of a layer that holds a scan, in a view that is `heightPx` high. Colours stay in sRGB throughout. */
export function scanMaterial({ scan, colour = NEUTRAL_COLOUR, ramp, from = 0, to = 1, values }, heightPx) {
  return new ShaderMaterial({
    vertexShader,
    fragmentShader,
    clipping: true,
    defines: { RAMP_STOPS, IS_POINTS: !isMesh(scan), HAS_RAMP: Boolean(ramp), HAS_VALUES: Boolean(values) },
    uniforms: {
      colour: { value: sharesOfColour(colour) },
      ramp: { value: Float32Array.from(RAMPS[ramp ?? "height"].flatMap(sharesOfColour)) },
      range: { value: [from, to] },
      pointScale: { value: (POINT_SIZE_M * heightPx) / 2 },
      picture: { value: null },
    },
  });
}

/** Lays a texture on such a material, which frees it when it is itself disposed of. */
export function showPicture(material, texture) {
  material.uniforms.picture.value = texture;
  material.defines.HAS_PICTURE = true;
  material.needsUpdate = true;
  material.addEventListener("dispose", () => texture.dispose());
}
