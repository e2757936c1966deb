import { createLiveMesh } from "./liveMesh.js";
import { chipOf } from "./optics.js";
import { createTracking } from "./tracking.js";

const RELOCALISING_TICKS = 5;

const NORMAL = { state: "normal", reason: "none", mapping: "mapped" };
const LOST = { state: "limited", reason: "insufficientFeatures", mapping: "limited" };
const RELOCALISING = { state: "limited", reason: "relocalizing", mapping: "limited" };
const INTERRUPTED = { state: "unavailable", reason: "interrupted", mapping: "notAvailable" };

/** One run of the camera. With a world `map`, it starts by looking for the place where the map was saved. */
export function createSession(phone, options, map = null) {
  const tracking = createTracking(phone.originRandom, phone.pose.at);
  let mesh = null;
  let meshed = {};
  let soughtMap = map;
  let relocalisingTicksLeft = map ? RELOCALISING_TICKS : 0;
  let reported = null;

  function status() {
    if (phone.faults.interrupted) return INTERRUPTED;
    if (relocalisingTicksLeft > 0) return RELOCALISING;
    return phone.faults.trackingLost ? LOST : NORMAL;
  }

  function reportAnchors() {
    const anchors = tracking.anchors();
    if (anchors.length > 0) phone.emit("onAnchorsMoved", { anchors });
  }

  function relocalise() {
    const isElsewhere = soughtMap && soughtMap.place !== phone.world.scene.place;
    if (phone.faults.relocalisingFails || phone.faults.trackingLost || isElsewhere) return;
    relocalisingTicksLeft -= 1;
    if (relocalisingTicksLeft > 0 || !soughtMap) return;
    tracking.restore(soughtMap);
    soughtMap = null;
    reportAnchors();
  }

  function reportStatus() {
    const now = { ...status(), thermal: phone.faults.thermal };
    if (reported?.reason === now.reason && reported.thermal === now.thermal) return;
    reported = now;
    phone.emit("onTracking", now);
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
    hasStarted: () => reported !== null,
    isMapped: () => status() === NORMAL,

    tick() {
      if (phone.faults.interrupted) relocalisingTicksLeft = RELOCALISING_TICKS;
      else if (relocalisingTicksLeft > 0) relocalise();
      if (options.mesh && !phone.faults.noLidar && status() === NORMAL) growMesh();
      reportStatus();
    },

    jump() {
      tracking.jump(phone.pose.at);
      mesh?.moveTo(tracking.frame());
      reportAnchors();
    },
  };
}
