export const storage = {
  cannotOpenTitle: "Projekten kan inte öppnas",
  cannotOpen:
    "Inget har ändrats eller raderats. Frigör utrymme, starta om enheten och försök igen. Radera inte appen, för då raderas även projekten.",
  fromNewerVersion:
    "De sparades av en nyare version av Tumstock. Uppdatera appen för att öppna dem. Inget har ändrats eller raderats.",
  readFailed: "Projektet kunde inte läsas. Starta om appen och försök igen.",
  writeFailed:
    "Det gick inte att spara, så inget ändrades. Kontrollera att enheten har ledigt utrymme och försök igen.",
  fileMissing: "En fil i den här mätningen saknas. De sparade värdena finns kvar under Resultat i dess meny.",
  scanDamaged: "Skanningens fil är skadad. De sparade värdena finns kvar under Resultat i mätningens meny.",
  leftOut: "Utelämnat",
  lowTitle: "Lagringen är nästan full",
  low: "Mindre än 500 MB är ledigt, så en skanning kanske inte får plats. Radera gamla projekt eller andra filer först.",
  startAnyway: "Starta ändå",
};
