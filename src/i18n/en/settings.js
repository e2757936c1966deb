export const settings = {
  title: "Settings",
  units: "Units",
  metric: "Metric",
  imperial: "Imperial",
  unitsNote: "This changes every project, and new ones. Each project also has a switch of its own.",
  language: "Language",
  estimates: "For new estimates",
  waste: "Default waste",
  truckCapacity: "Truck capacity",
  about: "About Tumstock",
  privacy: "No account, no ads and no tracking. The app uses no network, and hands a file on only when you share it.",
};
