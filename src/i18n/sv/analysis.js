export const analysis = {
  showMap: "Visa kartan",
  remark: "Anmärkning",
  remarksTitle: "Anmärkningar",
  scales: { depth: "Schaktdjup", height: "Höjd", flatness: "Svacka – bula", cutFill: "Schakt – fyll" },
  remarks: {
    inferred: "Värdet bygger delvis på yta som är lagad eller inte skannad.",
    fitted: "Basen är anpassad till marken längs konturen.",
    level: "Basen är vågrät, på markens medelhöjd längs konturen.",
    wall: "En vägg, under en rätskiva på %{length}.",
    floor: "Ett golv, under en rätskiva på %{length}.",
    ceiling: "Ett tak, under en rätskiva på %{length}.",
    flat: "Glipan är inte större än vad skanningens brus kan ge.",
    compared: "Från ”%{earlier}” till ”%{later}”.",
    skipped: "Hål på sammanlagt %{area} var för stora att överbrygga, och där räknas ingenting.",
    unrefined: "Ingen orörd mark hittades, så skanningarna är inpassade enbart efter passpunkterna.",
  },
};
