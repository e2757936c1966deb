export const ar = {
  camera: "Camera",
  permissionTitle: "Tumstock needs the camera",
  permission:
    "It measures with the camera and its LiDAR sensor. The pictures stay on this device. Turn on Camera for Tumstock in Settings.",
  openSettings: "Open Settings",
  tracking: "Tracking",
  trouble: {
    initializing: { text: "Getting ready", detail: "Move the device slowly sideways" },
    excessiveMotion: { text: "Too fast", detail: "Move more slowly" },
    insufficientFeatures: { text: "Too little to see", detail: "Add light, or step back" },
    relocalizing: { text: "Finding the place", detail: "Look where you looked before" },
    interrupted: { text: "Camera paused", detail: "Close what else is using it" },
    failed: { text: "The camera stopped", detail: "Go back and open it again" },
  },
  notTracking: "Wait until the device has its bearings.",
  noSurface: "No surface was found there. Move closer, and avoid glass and mirrors.",
  snap: { corner: "Corner", seam: "Seam" },
  moveSlowly: "Move slowly around the area",
  findingPlace: "Stand where you stood last time, and look the same way.",
  savedView: "The view when this was saved",
  stopLooking: "Stop looking",
  lookAgain: "Look again",
  readOnly:
    "The place was not recognised, so this capture is read-only for now. To add to it, look again from where you measured, in similar light.",
};
