import { createLiveMesh } from "./liveMesh.js";
import { chipOf } from "./optics.js";
import { createTracking } from "./tracking.js";

const RELOCALISING_TICKS = 5;

/** One run of the camera. With a world `map`, it starts by looking for the place where the map was saved. */
export function createSession(phone, options, map = null) {
  const tracking = createTracking(phone.originRandom, phone.pose.at);
  let mesh = null;
  let meshed = {};
  let soughtMap = map;
  let ticks = 0;
  let reported = null;

  function limitation() {
    if (phone.faults.interrupted) return "interrupted";
    if (soughtMap) return "relocalizing";
    return phone.faults.trackingLost ? "insufficientFeatures" : null;
  }

  function reportAnchors() {
    const anchors = tracking.anchors();
    if (anchors.length > 0) phone.emit("onAnchorsMoved", { anchors });
  }

  function relocalise() {
    const { relocalisingFails, trackingLost, interrupted } = phone.faults;
    if (relocalisingFails || trackingLost || interrupted || soughtMap.place !== phone.world.scene.place) return;
    tracking.restore(soughtMap);
    soughtMap = null;
    reportAnchors();
  }

  function reportStatus() {
    const reason = limitation() ?? "none";
    const { thermal } = phone.faults;
    if (reported?.reason === reason && reported.thermal === thermal) return;
    const isNormal = reason === "none";
    reported = { state: isNormal ? "normal" : "limited", reason, mapping: isNormal ? "mapped" : "limited", thermal };
    phone.emit("onTracking", reported);
  }

  function growMesh() {
    const { world, pose } = phone;
    if (world !== meshed.world) mesh = createLiveMesh(world);
    if (world !== meshed.world || pose !== meshed.pose) mesh.reveal(chipOf(pose), tracking.frame());
    meshed = { world, pose };
  }

  return {
    options,
    tracking,
    mesh: () => mesh,
    isMapped: () => !limitation(),

    tick() {
      ticks += 1;
      if (soughtMap && ticks >= RELOCALISING_TICKS) relocalise();
      if (options.mesh && !phone.faults.noLidar && !limitation()) growMesh();
      reportStatus();
    },

    jump() {
      tracking.jump(phone.pose.at);
      mesh?.moveTo(tracking.frame());
      reportAnchors();
    },
  };
}
