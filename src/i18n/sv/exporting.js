export const exporting = {
  export: "Exportera",
  report: "Rapport",
  share: "Dela",
  writing: "Skriver filen",
  printFailed: "Det gick inte att skapa PDF-filen. Kontrollera att enheten har ledigt utrymme och försök igen.",
  formats: {
    pdf: { name: "PDF-rapport", explanation: "Bilder, ritningar och tabeller" },
    csv: { name: "CSV-tabeller", explanation: "För kalkylprogram" },
    dxf: { name: "DXF-ritning", explanation: "För CAD, i verklig storlek" },
    ply: { name: "PLY-modell", explanation: "För skannings- och punktmolnsprogram" },
    obj: { name: "OBJ-modell", explanation: "För de flesta 3D-program" },
    usdz: { name: "USDZ-modell", explanation: "Öppnas på iPhone, iPad och Mac" },
    photoUsdz: { name: "Fotomodell, USDZ", explanation: "Med bilder, för iPhone, iPad och Mac" },
    photoObj: { name: "Fotomodell, OBJ", explanation: "En zip-fil med material och bilder" },
    photos: { name: "Foton", explanation: "En zip-fil, för att bygga modellen på annat håll" },
    screenshot: { name: "Skärmbild", explanation: "Den senaste vyn med sina mått" },
  },
};
