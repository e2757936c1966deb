// What a photo model needs to know of the capture that it belongs to:
//   assets(record)                      the mesh assets of its scans
//   paths(record)                       the files that those scans have now
//   load(app, record)                   all of them as one mesh
//   toWorld(record, anchors, nearby)    the transform from that mesh to the session, as it holds near a point there
//   awaitsProcessing(record)            whether a scan has yet to be worked out
import { hasUnfinishedScan } from "../rooms/newRoom.js";
import { planToWorld } from "../rooms/planFrame.js";
import { loadRoomScans, roleOfRoom } from "../rooms/roomScans.js";
import { assetOf, RAW_SCAN, scanToWorld } from "../scanning/scanFiles.js";
import { currentScanPath, loadCurrentScan } from "../viewer/models.js";

const roomAssets = (record) => record.rooms.map((room) => assetOf(record, roleOfRoom(room))).filter(Boolean);

const ROOMS = {
  assets: roomAssets,
  paths: (record) => roomAssets(record).map((asset) => asset.path),
  load: loadRoomScans,
  toWorld: (record, anchors, nearby) => planToWorld(record.rooms, anchors, nearby),
  awaitsProcessing: hasUnfinishedScan,
};

const SITE = {
  assets: (record) => [assetOf(record, RAW_SCAN)],
  paths: (record) => [currentScanPath(record)],
  load: loadCurrentScan,
  toWorld: (record, anchors) => scanToWorld(assetOf(record, RAW_SCAN), anchors),
  awaitsProcessing: (record) => record.surveys.length === 0,
};

export const sourceOf = (record) => (record.capture.type === "room" ? ROOMS : SITE);

export const loadWholeScan = (app, record) => sourceOf(record).load(app, record);
export const scanPathsOf = (record) => sourceOf(record).paths(record);

export function standpointsOf(record) {
  const assets = sourceOf(record).assets(record);
  return assets.flatMap((asset) => asset.standpoints);
}
