import { expect, test } from "./support/journey.js";

test("a window is tapped on the plan, and the room's materials and DXF follow", async ({ page, phone }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  for (const name of ["New project", "Create", "New capture", "Room"]) await press(name);
  await expect(page.getByText("Finish scan")).toBeVisible();
  await phone.walk("room");
  for (const name of ["Finish scan", "Accept all", "Kitchen", "Show plan"]) await press(name);

  await page.frameLocator("iframe").getByText("W1").filter({ visible: true }).click();
  await expect(page.getByRole("heading", { name: "Window W1" })).toBeVisible();

  for (const name of ["Cancel", "Materials", "Paint, flooring and skirting"]) await press(name);
  await expect(page.getByText(/^lengths of 2\.40\sm$/)).toBeVisible();

  await press("Export");
  const drawing = await phone.catchShared(() => press("DXF drawing"));
  expect(drawing.bytes.toString()).toContain("Kitchen · Wall 4");
});
