import { withPhotoModel } from "../photos/photoModel.js";
import { surveyedKind } from "../viewer/surveys.js";

export const site = withPhotoModel({ ...surveyedKind, subType: "site" });
