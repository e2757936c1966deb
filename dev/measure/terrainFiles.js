import { addAnalysis } from "../../src/state/viewer/analyses.js";
import { sharedFiles, withRawScan } from "./sharedFiles.js";

/** Every file that the app would share for a terrain scan with this one measurement. */
export function terrainFiles(scan, measurement, format) {
  const edit = withRawScan(scan, (change, record) => addAnalysis(change, record, measurement));
  return sharedFiles("terrain", edit, format);
}
