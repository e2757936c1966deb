export const scanning = {
  nothingScanned: "Nothing has been scanned yet. Move the device slowly over what you want to measure.",
  finish: "Finish scan",
  nearLimit: "The scan is nearly full. Finish soon",
  resume: "Go on scanning",
  discard: "Delete the unfinished scan",
  discardQuestion: { title: "Delete the unfinished scan?", text: "All that is ready is kept." },
  stoppedBy: {
    heat: "The device is too hot, so the scan has stopped. All of it so far is kept.",
    limit: "The scan has reached its largest size and has stopped. All of it is kept.",
  },
};
