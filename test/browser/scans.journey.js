import { PILE, PILE_LATER } from "../../dev/scenes/pile.js";
import { expect, test } from "./support/journey.js";
import { inLatestScan, tapModel } from "./support/model.js";

test("two scans and three common points give what was dug between them", async ({ page, phone }) => {
  const press = (name, role = "button") => page.getByRole(role, { name, exact: true }).last().click();
  async function scanLandmarks(scene) {
    await phone.pickScene(scene);
    for (const name of ["New capture", "3D Scan", "Terrain or object"]) await press(name);
    await phone.walk();
    await press("Finish scan");
    await press("Analyse", "radio");
    return Promise.all(PILE.landmarks.slice(0, 3).map((point) => inLatestScan(page, point)));
  }
  for (const name of ["New project", "Create"]) await press(name);
  const earlier = await scanLandmarks("pile");
  await press("Back");
  const later = await scanLandmarks("pileLater");

  for (const name of ["Cut/fill", "Choose the other scan", "Scan 1"]) await press(name);
  await expect(page.getByText("After: Scan 2")).toBeVisible();
  for (const point of earlier) await tapModel(page, point, 0);
  for (const point of later) await tapModel(page, point, 1);
  await expect(page.getByText(/^Residual \d+\smm/)).toBeVisible();
  await press("Calculate");

  await expect(page.getByText("Cut – fill")).toBeVisible();
  const result = await page.getByRole("button", { name: /^Cut \d/ }).getAttribute("aria-label");
  expect(parseFloat(result.slice("Cut".length))).toBeCloseTo(PILE_LATER.pit.volumeM3 - PILE.pit.volumeM3, 1);
});
