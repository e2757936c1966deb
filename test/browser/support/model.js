/** Where the viewer at `index` on the screen draws a point of its scan, read from the matrices that it last drew with. */
async function pixelOnModel(page, point, index) {
  const canvas = page.getByRole("img").locator("canvas").nth(index);
  const [x, y] = await canvas.evaluate(async (element, position) => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const gl = element.getContext("webgl2");
    const program = gl.getParameter(gl.CURRENT_PROGRAM);
    const matrix = (name) => new DOMMatrix(gl.getUniform(program, gl.getUniformLocation(program, name)));
    const clip = matrix("projectionMatrix")
      .multiply(matrix("modelViewMatrix"))
      .transformPoint(new DOMPoint(...position));
    return [(1 + clip.x / clip.w) / 2, (1 - clip.y / clip.w) / 2];
  }, point);
  const box = await canvas.boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

/** A point of the scene, in the coordinates of the latest scan. */
export const inLatestScan = (page, point) => page.evaluate((position) => window.simulator.toSession(position), point);

/** Taps a point of a scan on its model. */
export async function tapModel(page, point, index = 0) {
  await page.mouse.click(...(await pixelOnModel(page, point, index)));
}
