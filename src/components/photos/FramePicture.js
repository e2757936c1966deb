import StoredPicture from "../StoredPicture.js";

/** A frame in a square of `size`. It is stored as the camera's chip lay, so it is turned until up is up. */
export default function FramePicture({ frame: { camera, smallPath }, size, ...props }) {
  const quarterTurns = Math.round(Math.atan2(-camera[1], camera[5]) / (Math.PI / 2));
  const style = { width: size, height: size, transform: [{ rotate: `${90 * quarterTurns}deg` }] };
  return <StoredPicture path={smallPath} style={style} {...props} />;
}
