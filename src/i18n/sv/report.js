export const report = {
  madeOn: "Rapport den %{date}",
  number: "Nr",
  label: "Etikett",
  quantity: "Mått",
  value: "Värde",
  unit: "Enhet",
  pictures: "Bilder",
  picturesLeftOut: {
    one: "%{count} bild är utelämnad. Tabellerna är fullständiga.",
    other: "%{count} bilder är utelämnade. Tabellerna är fullständiga.",
  },
  nothingMeasured: "Mätningen har inga resultat än.",
  disclaimer:
    "Resultaten är ungefärliga och ersätter inte geodetisk mätning: cirka ±1–2 cm (⅜–¾ tum) på nära håll, och vid utsättning inom 5–6 m (16–20 fot) från referenslinjerna. Felet växer med avståndet. Kontrollmät med måttband innan du beställer, kapar eller gräver.",
};
