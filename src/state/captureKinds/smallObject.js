import { boxShapes } from "../../exports/elements/furniture.js";
import { objectSections, outerSizesText } from "../../exports/smallObject/objectSections.js";
import { buildObject } from "../smallObject/build.js";
import { objectFiles } from "../smallObject/objectFiles.js";

function summary({ objectModels: [model], photoFrames }, format) {
  if (!model) return format.t("smallObject.photoCount", { count: photoFrames.length });
  return model.box ? outerSizesText(model.box, format) : format.t("smallObject.notToScale");
}

export const smallObject = {
  type: "scan",
  subType: "smallObject",
  screenFor: ({ capture }) => (capture.status === "capturing" ? "SmallObjectCapture" : "SmallObject"),
  resumeScreen: "SmallObjectCapture",
  summary,
  process: buildObject,
  isComplete: (app, { objectModels }) => objectModels.length > 0 || !app.ar.canReconstruct(),
  hasResults: ({ objectModels, photoFrames }) => objectModels.length > 0 || photoFrames.length > 0,
  quantities: { length: "joinery", area: "smallArea" },
  sections: (_app, record, format) => objectSections(record, format),
  snapshotShapes: ({ objectModels: [model] }, format) => (model?.box ? boxShapes(model.box, format) : []),
  files: objectFiles,
};
