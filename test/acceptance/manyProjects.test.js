import { screen } from "@testing-library/react-native";
import { range } from "d3-array";
import { createStore } from "../../src/storage/store.js";
import { createTestDevice } from "../support/testDevice.js";
import { launchOn } from "../support/user.js";

test("of 500 projects, the list starts by drawing only a screenful or two", async () => {
  const device = await createTestDevice();
  const store = createStore(device.services);
  await store.open();
  for (const id of range(500).map(String)) {
    await store.save({ projectId: id }, (change) =>
      change.insert("projects", { id, name: `Job ${id}`, unitSystem: "metric" }),
    );
  }

  await launchOn(device);

  expect(screen.getAllByText(/^Job \d+$/).length).toBeLessThanOrEqual(20);
});
