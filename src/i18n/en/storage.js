export const storage = {
  cannotOpenTitle: "Your projects can’t be opened",
  cannotOpen:
    "Nothing has been changed or deleted. Free some space, restart the device and try again. Don’t delete the app: that deletes the projects too.",
  fromNewerVersion:
    "They were saved by a newer version of Tumstock. Update the app to open them. Nothing has been changed or deleted.",
  readFailed: "The project could not be read. Restart the app and try again.",
  writeFailed: "It could not be saved, so nothing was changed. Check that the device has free space, and try again.",
  fileMissing: "A file of this capture is missing. Its saved values are still under Results in its menu.",
  scanDamaged: "The scan’s file is damaged. Its saved values are still under Results in the capture’s menu.",
  leftOut: "Left out",
  lowTitle: "Storage is nearly full",
  low: "Less than 500 MB is free, so a scan may not fit. Delete old projects or other files first.",
  startAnyway: "Start anyway",
};
