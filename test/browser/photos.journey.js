import { unzipSync } from "fflate";
import { expect, test } from "./support/journey.js";

test("a facade is scanned, photographed and shared with its picture", async ({ page, phone }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  await phone.pickScene("site");
  for (const name of ["New project", "Create", "New capture", "3D Scan", "Site"]) await press(name);
  await phone.walk();
  for (const name of ["Finish scan", "Take photos"]) await press(name);

  await phone.standAt([4.5, 1.4, 3.8]);
  await phone.aimAt([4, 1.6, 0]);
  await press("Take photo");
  await expect(page.getByText("1 of 50")).toBeVisible();
  for (const name of ["Build model", "Export"]) await press(name);

  const { bytes } = await phone.catchShared(() => press("Photo model, USDZ"));
  expect(Object.keys(unzipSync(bytes)).filter((name) => name.endsWith(".jpg"))).toHaveLength(1);
});
