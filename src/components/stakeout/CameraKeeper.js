import { SITE_SESSION, siteAnchorId } from "../../state/stakeout/siteFrame.js";
import { useHeldCamera } from "../camera/hooks.js";
import { useFrame } from "./hooks.js";

function Holder({ captureId }) {
  useHeldCamera(captureId, SITE_SESSION);
  return null;
}

/** Starts no camera, but keeps one running that has found the site, so that the next layout needs no new search. */
export default function CameraKeeper({ captureId }) {
  return useFrame(siteAnchorId(captureId)) && <Holder captureId={captureId} />;
}
