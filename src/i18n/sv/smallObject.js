export const smallObject = {
  steps: {
    first: "Passa in föremålet i ramen, lite ovanifrån, och ta ett foto",
    shoot: "Håll stilla och ta fotot",
    walk: "Fortsätt runt föremålet. Vyer kvar: %{missing}",
    raise: "Håll enheten högre och sikta ned mot föremålet",
    lower: "Håll enheten lägre och sikta från sidan",
    aim: "Håll föremålet i ramen",
    done: "Båda varven är klara. Ta närbilder om du vill",
    full: "Alla foton är tagna",
  },
  cannotBuild: {
    title: "Enheten kan inte bygga modellen",
    text: "Du kan ändå ta fotona här och dela dem som en zip-fil för att bygga modellen på en dator.",
  },
  photoCount: { one: "%{count} foto", other: "%{count} foton" },
  photosSaved: { one: "%{count} foto är sparat", other: "%{count} foton är sparade" },
  building: "Det tar några minuter att bygga modellen. Ha Tumstock öppen. Bygget väntar medan du använder kameran.",
  buildElsewhere: "Enheten kan inte bygga modellen. Dela fotona som en zip-fil och bygg den på en dator.",
  morePhotos: "Fler foton",
  sharePhotos: "Dela foton",
  tooFewPhotos: "En modell kräver minst %{fewest} foton. Fortsätt runt föremålet tills ringarna är fyllda.",
  buildFailed:
    "Modellen kunde inte byggas. Ta fler foton i jämnt ljus och låt föremålet stå stilla. Blanka, genomskinliga och enfärgade ytor är svåra. Systemet meddelar: %{detail}",
  unreadable: "Den byggda modellen kunde inte läsas. Kontrollera att enheten har ledigt utrymme och försök igen.",
  earlierKept:
    "Fotona gav ingen säker skala, så den tidigare modellen är kvar. Om föremålet har flyttats: radera fotona som togs efteråt och bygg igen.",
  placeNotFound:
    "Platsen kändes inte igen, så det går inte att lägga till foton. Försök igen där du tog dem, i liknande ljus. Börja om ifall föremålet har flyttats.",
  outerSizes: "Bredd × djup × höjd",
  sizes: "%{width} × %{depth} × %{height}",
  notToScale: "Ej skalenlig",
  noScale: "Den verkliga storleken är okänd, så det går inte att mäta.",
  scaleFaults: {
    fewPlaced: "För få foton kunde placeras. Ta fler, och tätare.",
    stoodStill: "Fotona är tagna från för få håll. Låt föremålet stå och gå runt det.",
    disagree: "Fotona stämmer inte med enhetens väg. Börja om, gå sakta och låt föremålet stå.",
  },
  facts: {
    title: "Foton och skala",
    photos: "Foton",
    agreeing: "Foton som ger skalan",
    misfit: "Passfel i deras lägen (RMS)",
  },
  scaleNote: "Skalan kommer från enhetens väg runt föremålet. Kontrollmät ett mått.",
  tips: [
    {
      title: "Förbered",
      text: "Ställ föremålet så att du kan gå runt det, i mjukt och jämnt ljus. Matta, mönstrade saker blir bäst. Glas, blank metall och mycket tunna delar fungerar inte.",
    },
    {
      title: "De två varven",
      text: "Gå ett varv från sidan och ett högre upp, med hela föremålet i ramen. Avtryckaren blir grön där ett foto saknas. Den yttre ringen är det låga varvet, och den blå pricken är du.",
    },
    {
      title: "Vrid inte föremålet",
      text: "Storleken räknas fram ur din väg runt det. Om det vrids eller flyttas går modellen inte att mäta.",
    },
    {
      title: "Ta om ett foto",
      text: "Varje foto sparas direkt, upp till 50. Tryck på ett i raden för att granska eller radera det.",
    },
  ],
  viewerTips: [
    {
      title: "Titta och mät",
      text: "Dra för att vrida modellen och nyp för att zooma. Välj ett verktyg och tryck på punkter på modellen.",
    },
    {
      title: "Så noggrann är den",
      text: "Skalan kommer från enhetens väg runt föremålet, så kontrollmät ett mått. Undersidan syns inte på något foto.",
    },
    {
      title: "En bättre modell",
      text: "Så länge föremålet står kvar kan du fotografera det som saknas och bygga om. Dina mätningar behålls.",
    },
  ],
};
