import { YARD } from "../../dev/scenes/yard.js";
import { expect, test } from "./support/journey.js";

test("a post is staked out from two kerbs, and shared as a DXF", async ({ page, phone }) => {
  const button = (name) => page.getByRole("button", { name, exact: true });
  await phone.pickScene("yard");
  for (const name of ["New project", "Create", "New capture", "Stake-out", "Skip"]) await button(name).click();

  const pins = { A1: YARD.lineA[0], A2: YARD.lineA[1], B1: YARD.lineB[0], B2: YARD.lineB[1] };
  for (const [name, point] of Object.entries(pins)) {
    await phone.aimAt(point);
    await button(`Pin ${name}`).click();
    await expect(page.getByLabel(`${name}: RMS`)).toBeVisible();
  }
  await button("Choose layout").click();
  await button("Point from a line").click();
  await page.getByLabel("From the crossing").fill("3,5");
  await page.getByLabel("From line A").fill("2");
  await button("Create").click();

  await phone.aimAt([3.5, YARD.heightAt(3.5, 2), 2]);
  await expect(page.getByText("On point 1")).toBeVisible();
  await button("Mark").click();
  await expect(page.getByText("1 of 1 marked").filter({ visible: true })).toBeVisible();
  for (const name of ["Compare", "Export"]) await button(name).click();

  const { name } = await phone.catchShared(() => button("DXF drawing").click());
  expect(name).toBe("Project 1 - Stake-out 1.dxf");
});
