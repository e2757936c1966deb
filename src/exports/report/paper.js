const MARGIN_PT = 40;
const A4 = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };

export const paperFor = (unitSystem) => (unitSystem === "imperial" ? LETTER : A4);
