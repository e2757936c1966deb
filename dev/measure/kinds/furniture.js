import { measureFurniture } from "../../../src/measuring/furniture/measureFurniture.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure(job, openScan) {
  return { answer: finishJob(measureFurniture(openScan(job.scan), job.picked)).box };
}
