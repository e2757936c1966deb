import { expect, test } from "./support/journey.js";

test("a window is scanned until its sizes are found, taped, and shared as a DXF", async ({ page, phone }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  await phone.standAt([2.2, 1.4, 1.3]);
  await phone.aimAt([4, 1.45, 1.3]);
  for (const name of ["New project", "Create", "New capture", "Element", "Door or window"]) await press(name);

  // A slow computer skips frames, and needs more than one walk.
  await expect(async () => {
    await phone.walk("window");
    await expect(page.getByText("All found")).toBeVisible();
  }).toPass();
  for (const name of ["Finish scan", "Keep, with this picture", /^Width/]) await press(name);
  await page.getByRole("textbox", { name: "Width" }).fill("1185");
  for (const name of ["Save", "Export"]) await press(name);

  const { bytes } = await phone.catchShared(() => press("DXF drawing"));
  expect(bytes.toString()).toMatch(/1185\smm\*/);
});
