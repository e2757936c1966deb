import { createViewing } from "../../../src/components/viewer/createViewing.js";
import { createTestGl } from "../../support/testGl.js";

test("a context that cannot be drawn in is reported, and not thrown into the native view's callback", () => {
  const onFailure = jest.fn();
  const viewing = createViewing(createTestGl(), { onFailure });
  viewing.update({ layers: [], size: { width: 390, height: 844 } });

  viewing.attach({});

  expect(onFailure).toHaveBeenCalledTimes(1);
});
