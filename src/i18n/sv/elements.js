const tapingTip = {
  title: "Bandmått",
  text: "Tryck på ett mått för att byta ut det mot måttbandets. Det skannade sparas, och rapporten skiljer dem åt. Kontrollmät alltid det som ska måttbeställas.",
};

export const elements = {
  kind: "Typ",
  kinds: { door: "Dörr", window: "Fönster", unknown: "Öppning" },
  sizes: {
    widthM: "Bredd",
    heightM: "Höjd",
    depthM: "Djup",
    sillM: "Bröstningshöjd",
    revealM: "Smygdjup",
    riseM: "Steghöjd",
    goingM: "Stegdjup",
    pitchDeg: "Vinkel",
  },
  threshold: "Tröskelhöjd",
  short: { widthM: "B", heightM: "H", depthM: "D", sillM: "Bröstning", revealM: "Smyg" },
  scanHints: {
    opening: {
      widthM: "Få med hela öppningen och väggen runt om",
      heightM: "Skanna både överkanten och underkanten",
      sillM: "Skanna ned till golvet",
      revealM: "Ta ett steg åt sidan och skanna in i smygen",
    },
    stairs: {
      stepCount: "Börja vid golvet och gå sakta uppåt, sikta nedåt",
      totalRiseM: "Skanna golvet nedanför och planet ovanför",
      widthM: "Skanna båda ändarna av varje steg",
    },
  },
  allFound: "Allt är med. Avsluta när måtten står stilla",
  found: {
    widthM: "Bredd",
    heightM: "Höjd",
    sillM: "Över golv",
    revealM: "Smyg",
    stepCount: "Steg",
    totalRiseM: "Total höjd",
  },
  checkHint: "Kontrollera att linjerna ligger på kanterna",
  keep: "Behåll, med den här bilden",
  scanAgain: "Skanna om",
  scanAgainQuestion: { title: "Skanna om?", text: "Den här skanningen och dess mått kastas." },
  remark: "Anmärkning",
  tapedTitle: "Bandmått",
  taped: "Bandmått.",
  tapedOver: "Bandmått. Skannat till %{scanned}.",
  scannedAs: "Skannat till %{scanned}",
  useScanned: "Återgå till skannat",
  unseen: {
    heightM: "Syntes inte. Skanna både över- och underkant, eller mät med band.",
    sillM: "Syntes inte. Skanna från underkanten ned till golvet, eller mät med band.",
    revealM: "Syntes inte. Skanna in i smygen från sidan, eller mät med band.",
  },
  openingNote:
    "Måtten gäller mellan smygarna, utan avdrag för drevmån. Bröstningen räknas från golvet, och smygen från väggytan till karmen eller genom en öppen dörröppning.",
  sketch: "Skiss",
  fromAbove: "Plan",
  starNote: "En stjärna markerar ett bandmått.",
  profileTitle: "Sidoprofil, steghöjd × stegdjup, med svängar uträtade",
  steps: "Steg",
  step: "Steg %{number}",
  stepCount: { one: "%{count} steg", other: "%{count} steg" },
  stepsNote: "Stegen räknas nedifrån. Stegdjupet mäts från stegnos till stegnos.",
  endsOnLanding: "Slutar på ett trapplan.",
  widthUnseen: "Ena sidan syntes inte och är tagen från de andra stegen.",
  odd: {
    riseM: { more: "%{difference} högre än de vanliga stegen.", less: "%{difference} lägre än de vanliga stegen." },
    goingM: {
      more: "%{difference} djupare än de vanliga stegen.",
      less: "%{difference} grundare än de vanliga stegen.",
    },
  },
  flight: {
    title: "Hela trappan",
    stepCount: "Antal steg",
    totalRiseM: "Total höjd",
    totalRunM: "Total längd, utan trapplan",
    meanRiseM: "Steghöjd i medel",
    meanGoingM: "Stegdjup i medel",
    pitchDeg: "Lutningsvinkel",
    twoRisesPlusGoingM: "2 × höjd + djup",
    riseSpreadM: "Skillnad i steghöjd",
  },
  spread: {
    within: "Steghöjderna skiljer mindre än den vanliga gränsen %{limit}.",
    outside: "Steghöjderna skiljer mer än den vanliga gränsen %{limit}.",
    tooClose:
      "Skillnaden i steghöjd ligger för nära den vanliga gränsen %{limit} för att en skanning ska kunna avgöra.",
  },
  noCodeCheck: "Detta är ingen kontroll mot byggregler.",
  partOfStair: "Skanningen slutar på ett plansteg, så trappan kan ha fler steg än dessa.",
  model: "3D-modell",
  modelNote: "Modellen är byggd av stegtabellen",
  tips: {
    opening: [
      {
        title: "Skanna en dörr eller ett fönster",
        text: "Stå 1–2 m ifrån och dra undan gardiner. Ta ett steg åt vänster och höger så att kameran ser in i båda smygarna, och få med väggen runt om och golvet nedanför.",
      },
      tapingTip,
    ],
    stairs: [
      {
        title: "Skanna en trappa",
        text: "Få med golvet nedanför, båda ändarna av varje steg och planet högst upp. Håll i räcket och stå still när du tittar på skärmen.",
      },
      {
        title: "Det avvikande steget",
        text: "Man snubblar där ett steg skiljer sig från de andra. Det som avviker mest visas i orange.",
      },
      tapingTip,
    ],
  },
};
