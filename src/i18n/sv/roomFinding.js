export const roomFinding = {
  nothingScanned: "För lite är skannat. Gå sakta runt i rummet och visa golvet, alla väggar och taket.",
  noFloor: "Inget golv hittades. Rikta telefonen nedåt och skanna golvet omkring dig.",
  noWalls: "Inga väggar hittades. Skanna varje vägg från golv till tak.",
  noOutline: "De skannade väggarna bildar inget slutet rum. Skanna väggarna som saknas eller markera hörnen.",
  noHeight: "Takhöjden är okänd. Skanna väggarna ända upp och själva taket.",
  badCorners: "Hörnen omsluter inget rum. Markera minst tre, i tur och ordning längs väggarna.",
};
