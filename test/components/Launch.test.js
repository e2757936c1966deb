import { createTestDevice } from "../support/testDevice.js";
import { launchOn, openApp } from "../support/user.js";

test("the splash screen goes once the projects show", async () => {
  const { services } = await openApp();

  expect(services.splash.hide).toHaveBeenCalled();
});

test("the splash screen does not hide that the projects cannot be opened", async () => {
  const device = await createTestDevice();
  device.services.openDatabase = () => Promise.reject(new Error("not a database"));

  await launchOn(device);

  expect(device.services.splash.hide).toHaveBeenCalled();
});
