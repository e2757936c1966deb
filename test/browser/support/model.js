import { expect } from "@playwright/test";

/** Runs in the page. Where a canvas last drew a point, as fractions, and the aspect of the camera that it drew with. */
async function placeOnCanvas(canvas, point) {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const gl = canvas.getContext("webgl2");
  const program = gl.getParameter(gl.CURRENT_PROGRAM);
  const matrix = (name) => new DOMMatrix(gl.getUniform(program, gl.getUniformLocation(program, name)));
  const projection = matrix("projectionMatrix");
  const clip = projection.multiply(matrix("modelViewMatrix")).transformPoint(new DOMPoint(...point));
  return { x: (1 + clip.x / clip.w) / 2, y: (1 - clip.y / clip.w) / 2, aspect: projection.m22 / projection.m11 };
}

/** Where the viewer at `index` on the screen shows a point of its scan, once it has drawn at its real size. */
async function pixelOnModel(page, point, index) {
  const canvas = page.getByRole("img").locator("canvas").nth(index);
  let pixel;
  await expect(async () => {
    const { x, y, aspect } = await canvas.evaluate(placeOnCanvas, point);
    const box = await canvas.boundingBox();
    expect(aspect).toBeCloseTo(box.width / box.height);
    pixel = [box.x + x * box.width, box.y + y * box.height];
  }).toPass({ timeout: 60_000 });
  return pixel;
}

/** A point of the scene, in the coordinates of the latest scan. */
export const inLatestScan = (page, point) => page.evaluate((position) => window.simulator.toSession(position), point);

/** Taps a point of a scan on its model. */
export async function tapModel(page, point, index = 0) {
  await page.mouse.click(...(await pixelOnModel(page, point, index)));
}
