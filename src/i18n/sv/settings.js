export const settings = {
  title: "Inställningar",
  units: "Enheter",
  metric: "Metriska",
  imperial: "Fot och tum",
  unitsNote: "Det här ändrar alla projekt, även nya. Varje projekt har också en egen omkopplare.",
  language: "Språk",
  estimates: "För nya beräkningar",
  waste: "Spill som standard",
  truckCapacity: "Lastbilens volym",
  about: "Om Tumstock",
  privacy:
    "Inget konto, ingen reklam och ingen spårning. Appen använder inget nätverk och lämnar bara ut en fil när du delar den.",
};
