import { groundScan, rectangle } from "../../../dev/sheetScans.js";
import { groundOf } from "../../../src/measuring/terrain/ground.js";
import { finishJob } from "../../../src/utils/jobs.js";

export const SLAB = { layout: rectangle(4, 3), depthM: 1, workingSpaceM: 0.5, slopeHV: 1 };

/** 6 × 6 m less a 3 × 3 m corner. */
// prettier-ignore
export const ELL = [[-3, -3], [3, -3], [3, 0], [0, 0], [0, 3], [-3, 3]];

/** 6 × 5 m with a notch 2 m wide and 3 m deep. */
// prettier-ignore
export const NOTCHED = [[-3, -2], [3, -2], [3, 3], [1, 3], [1, 0], [-1, 0], [-1, 3], [-3, 3]];

export const yard = (options) => finishJob(groundOf(groundScan({ sizeM: 10, edgeM: 0.25, ...options })));
