import { sum } from "d3-array";
import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import { TICK_S } from "./createSimulator.js";
import { eyeOf } from "./optics.js";

const CANVAS_STYLE = { position: "absolute", width: "100%", height: "100%", borderRadius: "inherit" };
// Where WebGL runs in software, a rest after each picture leaves the app most of the time.
const REST_PER_PAINTING_TIME = 3;
const LONGEST_REST_MS = 400;

/** A canvas that is painted while it is on screen, and only when its size or one of `inputsNow()` has changed. */
function LiveCanvas({ inputsNow, paint, ...viewProps }) {
  const canvasRef = useRef(null);
  const paintedInputs = useRef(null);

  const paintIfChanged = useEffectEvent(() => {
    const canvas = canvasRef.current;
    if (!canvas?.clientWidth || !canvas.clientHeight) return;
    const inputs = [canvas.clientWidth, canvas.clientHeight, ...inputsNow()];
    if (shallow(inputs, paintedInputs.current)) return;
    paintedInputs.current = inputs;
    canvas.width = canvas.clientWidth * window.devicePixelRatio;
    canvas.height = canvas.clientHeight * window.devicePixelRatio;
    paint(canvas);
  });

  useEffect(() => {
    let timer;
    function keepPainting() {
      const startMs = performance.now();
      paintIfChanged();
      const restMs = Math.min(LONGEST_REST_MS, REST_PER_PAINTING_TIME * (performance.now() - startMs));
      timer = setTimeout(keepPainting, Math.max(1000 * TICK_S, restMs));
    }
    keepPainting();
    return () => clearTimeout(timer);
  }, []);

  return (
    <View {...viewProps}>
      <canvas ref={canvasRef} style={CANVAS_STYLE} />
    </View>
  );
}

/** The sensor's two views, for a browser. */
export function createCameraViews(simulator, painter) {
  function CameraView({ showMesh, style }) {
    function inputsNow() {
      const { scene, pose, viewLens, mesh } = simulator.state();
      const meshRevision = showMesh && mesh && sum(mesh.list(), (block) => block.revision);
      return [scene, pose, viewLens.width, viewLens.height, meshRevision];
    }

    function paint(canvas) {
      simulator.setViewSize({ width: canvas.clientWidth, height: canvas.clientHeight });
      const { scene, pose, viewLens, mesh, frame } = simulator.state();
      painter.paint(canvas, { scene, eye: eyeOf(pose), lens: viewLens, live: showMesh && { mesh, frame } });
    }

    return <LiveCanvas inputsNow={inputsNow} paint={paint} style={style} testID="camera-view" />;
  }

  function LoupeView({ focusX, focusY, zoom, style }) {
    const inputsNow = () => [simulator.state().pose, focusX, focusY, zoom];

    function paint(canvas) {
      const { scene, pose, viewLens } = simulator.state();
      const [width, height] = [canvas.clientWidth / zoom, canvas.clientHeight / zoom];
      const crop = [focusX * viewLens.width - width / 2, focusY * viewLens.height - height / 2, width, height];
      painter.paint(canvas, { scene, eye: eyeOf(pose), lens: viewLens, crop });
    }

    return <LiveCanvas inputsNow={inputsNow} paint={paint} style={style} />;
  }

  return { CameraView, LoupeView };
}
