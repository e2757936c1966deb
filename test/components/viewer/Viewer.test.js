import { act, render, screen } from "@testing-library/react-native";
import { mean } from "d3-array";
import { createRef } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { groundScan } from "../../../dev/sheetScans.js";
import Viewer from "../../../src/components/viewer/Viewer.js";
import { placeInView } from "../../../src/geometry/projection.js";
import { pickIndexOf } from "../../../src/geometry/scans/pickIndex.js";
import { distance } from "../../../src/geometry/vector3.js";
import { AppContext, FormatContext } from "../../../src/state/hooks.js";
import { finishJob, pause } from "../../../src/utils/jobs.js";
import { english } from "../../support/testApp.js";
import { createTestGl } from "../../support/testGl.js";
import "../../support/user.js";

const scan = groundScan({ sizeM: 4, edgeM: 0.5 });
const textured = { ...scan, uvs: new Float32Array((2 * scan.positions.length) / 3) };
const pickIndex = finishJob(pickIndexOf(scan));
const lines = [
  [
    [0, 0, 0],
    [1, 0, 1],
  ],
];
const nextFrames = () => act(() => pause(50));

async function showViewer(firstProps) {
  const gl = createTestGl();
  const app = { services: { gl } };
  const ref = createRef();
  const viewerWith = (props) => (
    <GestureHandlerRootView>
      <AppContext value={app}>
        <FormatContext value={english}>
          <Viewer
            ref={ref}
            layers={[
              { scan, ramp: "height", from: 0, to: 1 },
              { lines, colour: "#000000" },
            ]}
            bounds={pickIndex.bounds}
            pickIndex={pickIndex}
            {...props}
          />
        </FormatContext>
      </AppContext>
    </GestureHandlerRootView>
  );
  render(viewerWith(firstProps));
  await nextFrames();
  return { gl, viewer: ref.current, renderAgain: () => screen.rerender(viewerWith(firstProps)) };
}

async function gesture(name, events) {
  act(() => fireGestureHandler(getByGestureTestId(`model-${name}`), events));
  await nextFrames();
}

const pixelsBetween = (gl, a, b) => Math.hypot(gl.pixelOf(a).x - gl.pixelOf(b).x, gl.pixelOf(a).y - gl.pixelOf(b).y);

test("a tap picks the point that is drawn there, also after turning and under a panel", async () => {
  const onPick = jest.fn();
  const { gl } = await showViewer({ onPick, covered: { top: 100, bottom: 300 } });
  await gesture("drag", [{ translationX: 0 }, { translationX: 20 }, { translationX: 90, translationY: 30 }]);

  await gesture("tap", [gl.pixelOf([1, 0, -0.5])]);

  expect(distance(onPick.mock.calls[0][0], [1, 0, -0.5])).toBeLessThan(0.001);
});

test("pinching to twice the size doubles what is in the middle", async () => {
  const { gl } = await showViewer();
  const before = pixelsBetween(gl, [0, 0, 0], [0.2, 0, 0]);

  await gesture("pinch", [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

  expect(pixelsBetween(gl, [0, 0, 0], [0.2, 0, 0]) / before).toBeCloseTo(2);
});

test("the model follows two fingers", async () => {
  const { gl } = await showViewer();
  const before = gl.pixelOf([0, 0, 0]);

  await gesture("drag", [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 40, translationY: -25, numberOfPointers: 2 },
  ]);

  expect(gl.pixelOf([0, 0, 0])).toEqual({ x: expect.closeTo(before.x + 40), y: expect.closeTo(before.y - 25) });
});

test("from above, x runs to the right and z down the screen, as in a plan", async () => {
  const { gl, viewer } = await showViewer();

  viewer.showTop();
  await nextFrames();

  const [middle, corner] = [gl.pixelOf([0, 0, 0]), gl.pixelOf([1, 0, 1])];
  expect(corner.x).toBeGreaterThan(middle.x);
  expect(corner.y - middle.y).toBeCloseTo(corner.x - middle.x);
});

test("a render that changes nothing draws nothing", async () => {
  const { gl, renderAgain } = await showViewer();

  renderAgain();
  await nextFrames();

  expect(gl.state.frameCount).toBe(1);
});

test("leaving frees every buffer", async () => {
  const { gl } = await showViewer();
  const held = gl.state.bufferCount;

  screen.unmount();

  expect([held > 0, gl.state.bufferCount]).toEqual([true, 0]);
});

test("a photo model, which may be black or white, stands against a middle tone", async () => {
  const { gl } = await showViewer({ layers: [{ scan: textured, picturePath: "wall.jpg" }] });

  expect(mean(gl.state.backdrop)).toBeCloseTo(0.5, 1);
});

test("a picture is loaded once, however often the screen renders", async () => {
  const { gl, renderAgain } = await showViewer({ layers: [{ scan: textured, picturePath: "wall.jpg" }] });

  renderAgain();
  await nextFrames();

  expect(gl.loadTexture.mock.calls).toEqual([["wall.jpg"]]);
});

test("a snapshot holds the uncovered part, with the model in its middle", async () => {
  const { viewer } = await showViewer({ covered: { top: 100, bottom: 300 } });

  const snapshot = await viewer.snapshot();

  expect(placeInView(snapshot, [0, 0, 0])).toEqual([expect.closeTo(390 / 2), expect.closeTo(444 / 2)]);
});
