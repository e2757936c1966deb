import { prepareScanEdit, RAW_SCAN } from "../../src/state/scanning/scanFiles.js";
import { addAnalysis } from "../../src/state/viewer/analyses.js";
import { sharedFiles } from "./sharedFiles.js";

/** Every file that the app would share for a terrain scan with this one measurement. */
export async function terrainFiles(scan, measurement, format) {
  const storeScan = await prepareScanEdit(scan, { role: RAW_SCAN });
  async function fill(change, record) {
    await storeScan(change, record);
    await addAnalysis(change, record, measurement);
  }
  return sharedFiles("terrain", fill, format);
}
