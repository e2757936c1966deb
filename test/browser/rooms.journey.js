import { expect, test } from "./support/journey.js";

test("a room with a soffit is scanned, reviewed and drawn", async ({ page, phone }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  await phone.pickScene("flat");
  for (const name of ["New project", "Create", "New capture", "Room"]) await press(name);
  await expect(page.getByText("Finish scan")).toBeVisible();

  await phone.walk("living");
  for (const name of ["Finish scan", "Accept all"]) await press(name);
  await phone.aimAt([2.5, 2.3, 0.6]);
  await expect(page.getByText(/^Step 0\.30\sm$/)).toBeInViewport();

  for (const name of ["Living room", "Show plan"]) await press(name);
  await expect(page.frameLocator("iframe").locator("body")).toContainText("Living room");
});
