export const photos = {
  take: "Ta foto",
  counter: "%{taken} av %{most}",
  frame: "Foto %{number}",
  delete: "Radera fotot",
  keep: "Behåll",
  full: "En modell rymmer högst %{most} foton. Tryck på ett i raden och radera det för att ta ett nytt.",
  notTaken: "Fotot kunde inte tas. Kontrollera att enheten har ledigt utrymme och försök igen.",
  notFreeFloor: "En fotopunkt måste ligga på skannad, fri golvyta. Tryck innanför den blå linjen.",
  standOnFreeFloor: "Foton tas från skannad, fri golvyta. Ställ dig innanför den blå linjen.",
  noFreeFloor: "Skanningen har ingen fri golvyta att fotografera från. Gör en ny skanning där golvet kommer med.",
  placeNotFound:
    "Platsen kändes inte igen, så det går inte att lägga till foton än. Ställ dig där du skannade, i liknande ljus, och försök igen.",
  build: "Bygg modell",
  suggested: { one: "%{count} förslag kvar", other: "%{count} förslag kvar" },
  steps: {
    planning: "Söker fri golvyta och bra vyer…",
    walk: "Gå till punkten, %{distance} bort",
    left: "Vrid åt vänster",
    right: "Vrid åt höger",
    up: "Vinkla uppåt",
    down: "Vinkla nedåt",
    shoot: "Håll stilla och ta fotot",
    done: "Nu är det täckt. Ta närbilder eller bygg modellen",
    full: "Alla foton är tagna. Bygg modellen",
  },
  tips: [
    {
      title: "Ta fotona",
      text: "Stå på en punkt med enheten stående i brösthöjd. Följ pilen tills ringen blir grön, håll stilla och ta fotot. Tänd belysningen och flytta inget som du har skannat.",
    },
    {
      title: "Egna fotopunkter",
      text: "Den blå linjen visar skannad, fri golvyta, och foton tas bara därifrån. Tryck på ytan för att lägga till en punkt, och på punkten för att ta bort den. Du kan också fotografera åt vilket håll du vill.",
    },
    {
      title: "Ta om ett foto",
      text: "Varje foto sparas direkt, upp till 50. Tryck på ett i raden för att granska eller radera det. Vyn föreslås då igen.",
    },
    {
      title: "Det här visar modellen",
      text: "Väggar, golv, tak och bänkskivor görs plana och hörnen raka. Möbler behåller sin skannade form, och det som inget foto ser blir grått. Måtten tas alltid från den ursprungliga skanningen.",
    },
  ],
};
