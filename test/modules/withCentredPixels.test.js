import { withCentredPixels } from "../../modules/depth-ar/withCentredPixels.js";

test("a centred lens looks between the four middle pixels of the depth picture", () => {
  const picture = { intrinsics: [1440, 1440, 960, 720], imageWidth: 1920, imageHeight: 1440, width: 256, height: 192 };
  const toDepthPixels = 256 / 1920;

  const [, , cx, cy] = withCentredPixels(picture).intrinsics;

  expect(cx * toDepthPixels).toBeCloseTo(127.5);
  expect(cy * toDepthPixels).toBeCloseTo(95.5);
});
