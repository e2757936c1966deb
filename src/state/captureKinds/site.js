import { surveyedKind } from "../viewer/surveys.js";

export const site = { ...surveyedKind, subType: "site" };
