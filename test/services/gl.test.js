import { render } from "@testing-library/react-native";
import { PerspectiveCamera } from "three";
import { groundScan } from "../../dev/sheetScans.js";
import { createPainter } from "../../src/components/viewer/painter.js";
import { createTestGl } from "../support/testGl.js";

test("a model is drawn and freed on an engine that has no FinalizationRegistry, as Hermes has none", () => {
  delete globalThis.FinalizationRegistry;
  require("../../src/services/gl.js");
  const { View, state } = createTestGl();
  function drawOnce(context) {
    const painter = createPainter(context, { heightPt: 800 });
    painter.show([{ scan: groundScan({ sizeM: 1, edgeM: 0.5 }) }]);
    painter.draw(new PerspectiveCamera());
    painter.free();
  }

  render(<View onContextCreate={drawOnce} />);

  expect(state).toMatchObject({ frameCount: 1, bufferCount: 0 });
});
