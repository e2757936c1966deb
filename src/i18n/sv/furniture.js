export const furniture = {
  pickHint: "Tryck på möbeln eller sikta på den",
  thisPiece: "Den här möbeln",
  pickAgain: "Välj om",
  walkHint: "Gå runt den, med lite golv i bild",
  allSidesSeen: "Alla sidor är med",
  sidesSeen: "Sidor som är med",
  outerSizes: "Yttermått",
  sideUnseen: "En sida syntes inte, så måttet kan vara större.",
  tips: [
    {
      title: "Skanna en möbel",
      text: "Tryck på ovansidan eller framsidan och gå sakta runt på ungefär 1 m avstånd. Håll ovansidan och golvet intill i bild. Ringen fylls medan du går.",
    },
    {
      title: "Mot en vägg",
      text: "Gå så långt runt du kommer och avsluta. Ett mått som slutar vid en dold sida märks med ≈. Ta bort saker som ligger på möbeln eller nuddar den, annars räknas de med.",
    },
  ],
};
