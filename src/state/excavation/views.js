import { boundsOfScan } from "../../geometry/mesh.js";
import { asDug } from "../../measuring/excavation/asDug.js";
import { planAndSection } from "../../measuring/excavation/planAndSection.js";
import { runJob } from "../../utils/jobs.js";
import { readCountedGround } from "./groundFile.js";

/** What `asDug` gives, with the `bounds` of its mesh. */
export async function loadAsDug(app, excavation) {
  const dug = await runJob(asDug(excavation, await readCountedGround(app, excavation)));
  return { ...dug, bounds: await runJob(boundsOfScan(dug.mesh)) };
}

export async function loadPlanAndSection(app, excavation) {
  return runJob(planAndSection(excavation, await readCountedGround(app, excavation)));
}
