export const ar = {
  camera: "Kamera",
  permissionTitle: "Tumstock behöver kameran",
  permission:
    "Appen mäter med kameran och dess LiDAR-sensor. Bilderna stannar på enheten. Slå på Kamera för Tumstock i Inställningar.",
  openSettings: "Öppna Inställningar",
  tracking: "Spårar",
  trouble: {
    initializing: { text: "Gör sig klar", detail: "För enheten sakta åt sidan" },
    excessiveMotion: { text: "För snabbt", detail: "Rör dig långsammare" },
    insufficientFeatures: { text: "För lite att se", detail: "Tänd mer ljus eller backa" },
    relocalizing: { text: "Söker platsen", detail: "Titta dit du tittade förut" },
    interrupted: { text: "Kameran är pausad", detail: "Stäng annat som använder den" },
    failed: { text: "Kameran stannade", detail: "Gå tillbaka och öppna igen" },
  },
  notTracking: "Vänta tills enheten har orienterat sig.",
  noSurface: "Ingen yta hittades där. Gå närmare och undvik glas och speglar.",
  snap: { corner: "Hörn", seam: "Kant" },
  moveSlowly: "Rör dig sakta runt på platsen",
  findingPlace: "Stå där du stod förra gången och titta åt samma håll.",
  savedView: "Vyn när detta sparades",
  stopLooking: "Sluta söka",
  lookAgain: "Sök igen",
  readOnly:
    "Platsen kändes inte igen, så mätningen kan bara läsas just nu. Vill du lägga till något, sök igen där du mätte, i liknande ljus.",
};
