import { asDug } from "../../measuring/excavation/asDug.js";
import { planAndSection } from "../../measuring/excavation/planAndSection.js";
import { runJob } from "../../utils/jobs.js";
import { readCountedGround } from "./groundFile.js";

export async function loadAsDug(app, excavation) {
  return runJob(asDug(excavation, await readCountedGround(app, excavation)));
}

export async function loadPlanAndSection(app, excavation) {
  return runJob(planAndSection(excavation, await readCountedGround(app, excavation)));
}
