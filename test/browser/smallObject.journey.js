import { smallObject } from "../../dev/scenes/smallObject.js";
import { expect, test } from "./support/journey.js";

test("a toy house is photographed, built at true size, and shared as a USDZ", async ({ page, phone }) => {
  const button = (name) => page.getByRole("button", { name, exact: true });
  await phone.pickScene("smallObject");
  for (const name of ["New project", "Create", "New capture", "Small object"]) await button(name).click();

  const poses = smallObject().walks.smallObject.filter((_, index) => index % 7 === 0);
  for (const [index, { at, towards }] of poses.entries()) {
    await phone.standAt(at);
    await phone.aimAt(towards);
    await button("Take photo").click();
    await expect(page.getByText(`${index + 1} of 50`)).toBeVisible();
  }
  await button("Build model").click();
  await expect(page.getByText("200 mm × 120 mm × 180 mm").filter({ visible: true })).toBeVisible();
  await button("Export").click();

  const { name } = await phone.catchShared(() => button("Photo model, USDZ").click());
  expect(name).toBe("Project 1 - Object 1.usdz");
});
