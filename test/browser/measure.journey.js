import { expect, test } from "./support/journey.js";

test("a distance is measured, is there after a reload, and is shared as a PDF", async ({ page, phone }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  for (const name of ["New project", "Create", "New capture", "Measure"]) await press(name);
  for (const point of [
    [1, 1, 0],
    [2, 1, 0],
  ]) {
    await phone.aimAt(point);
    await press("Add point");
  }
  await press("Save");
  await expect(page.getByRole("button", { name: "New capture" })).toBeVisible();

  await page.reload();
  for (const name of ["Project 1", "Measurement 1", "List"]) await press(name);
  await expect(page.getByRole("button", { name: /^1\. Distance, 1\.00\sm$/ })).toBeVisible();

  await press("Report");
  const report = await phone.catchShared(() => press("PDF report"));
  expect(report.bytes.subarray(0, 5).toString()).toBe("%PDF-");
});
