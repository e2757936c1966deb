import { surveyedKind } from "../viewer/surveys.js";

export const terrain = { ...surveyedKind, subType: "terrain" };
