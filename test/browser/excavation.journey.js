import { YARD } from "../../dev/scenes/yard.js";
import { expect, test } from "./support/journey.js";

test("a slab's excavation is worked out, seen in 3D, and shared as a PDF", async ({ page, phone }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  const fill = (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text);
  await phone.pickScene("yard");
  for (const name of ["New project", "Create", "New capture", "Excavation"]) await press(name);
  for (const [index, name] of ["A1", "A2", "B1", "B2"].entries()) {
    await phone.aimAt([...YARD.lineA, ...YARD.lineB][index]);
    await press(`Pin ${name}`);
    await expect(page.getByLabel(`${name}: RMS`)).toBeVisible();
  }
  for (const name of ["Choose layout", "Rectangle by offsets"]) await press(name);
  await fill("Length along A", "4");
  await fill("Width", "3");
  await press("Create");

  await fill("Depth", "1");
  await fill("Working space", "0,5");
  await fill("Slope (H : V)", "1");
  await expect(page.getByText("4 truckloads of 10.00 m³")).toBeVisible();

  await press("3D view");
  await expect(page.getByText("Depth of cut")).toBeVisible();
  await press("Export");
  const report = await phone.catchShared(() => press("PDF report"));
  expect(report.bytes.subarray(0, 5).toString()).toBe("%PDF-");
});
