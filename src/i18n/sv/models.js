export const models = {
  scanHints: {
    terrain: "Gå långsamt runt tills nätet täcker allt",
    site: "Svep över marken, sedan väggar och trappsteg",
  },
  scanSize: "%{thousands} tusen av högst %{millions} miljoner trianglar",
  opening: "Öppnar modellen…",
  cannotOpen: "Modellen går inte att öppna",
  working: "Beräknar…",
  tools: "Verktyg",
  groups: { measure: "Mät", analyse: "Analys", mark: "Markera", edit: "Ändra" },
  looks: { height: "Höjd", contours: "Höjdkurvor", planes: "Ytor" },
  base: "Bas",
  bases: { fitted: "Bas efter marken", level: "Vågrät bas" },
  volumeHint: "Fortsätt runt, eller tryck på Klar",
  clip: {
    axes: {
      height: { label: "H", spokenLabel: "Höjd" },
      width: { label: "B", spokenLabel: "Bredd" },
      depth: { label: "D", spokenLabel: "Djup" },
    },
    sides: {
      height: ["Underkant", "Överkant"],
      width: ["Vänster sida", "Höger sida"],
      depth: ["Bortre sida", "Närmaste sida"],
    },
    note: "Vyn är beskuren till en låda på %{width} × %{depth} × %{height}. Analyser och modellfiler använder hela skanningen.",
  },
  remove: {
    preview: "Det röda tas bort, och hålet lagas",
    undo: "Ångra senaste borttagningen",
    confirm: "Ta bort",
    note: {
      one: "%{count} föremål har tagits bort ur skanningen, och hålet är lagat.",
      other: "%{count} föremål har tagits bort ur skanningen, och hålen är lagade.",
    },
  },
  cutFill: {
    choose: "Välj den andra skanningen",
    again: "Jämför",
    compareWith: "Jämför med",
    noOtherScan:
      "Schakt/fyll kräver två skanningar av samma plats i projektet. Lägg till en 3D-skanning av terräng eller tomt.",
    earlier: "Före: %{name}",
    later: "Efter: %{name}",
    pick: "Punkt %{number} av minst 3: tryck på samma fasta punkt i båda",
    unpaired: "Tryck på punkt %{number} även i den andra skanningen",
    agree: "Restfel %{residual}. Beräkna, eller lägg till fler punkter",
    calculate: "Beräkna",
    netCut: "nettoschakt %{volume}",
    netFill: "nettofyll %{volume}",
    tips: [
      {
        title: "Passpunkter",
        text: "Välj minst tre punkter som inte har flyttats, till exempel pinnar, stenar eller hörn på en platta, spridda över platsen. Tryck på dem i samma ordning i båda skanningarna.",
      },
      {
        title: "Flytta en punkt",
        text: "Nyp för att zooma, och tryck nära en punkt för att flytta den. Restfelet visar hur mycket punkterna skiljer sig. Inpassningen finjusteras sedan mot orörd mark.",
      },
    ],
  },
  scan: "Skanning",
  plan: "Plan",
  contoursEvery: "Ekvidistans %{interval}",
  heightOfScan: "Höjd %{height}",
  planeCount: { one: "%{count} yta", other: "%{count} ytor" },
  facts: { heightM: "Lägsta till högsta punkt", reliefM: "Markens höjdskillnad", intervalM: "Ekvidistans" },
  datumNote: "Höjdkurvor och nivåer räknas från skanningens lägsta mark.",
  planeNames: { wall: "Vägg", terrace: "Terrass", step: "Trappsteg", ramp: "Ramp" },
  planeSizes: {
    lengthM: "Längd",
    widthM: "Bredd",
    heightM: "Höjd",
    levelM: "Nivå",
    slopeDeg: "Lutning",
    areaM2: "Area",
  },
  planeNotes: {
    wall: "En väggs nivå avser överkanten.",
    terrace: "Höjden på en terrass räknas från marken intill.",
    step: "Ett trappstegs höjd räknas från steget eller marken nedanför.",
    ramp: "En ramps längd mäts i lutningens riktning, och höjden är dess stigning.",
  },
  nothingToDraw:
    "Skanningen har inga höjdkurvor, ytor eller mått att rita. Mät något först, eller dela den som modell.",
  scanTips: [
    {
      title: "Skanna",
      text: "Gå långsamt, 1–3 m (3–10 fot) från ytan. Det som nätet täcker är skannat. Gå tillbaka över hål innan du avslutar. Skanningen sparas medan den växer.",
    },
    {
      title: "Högar och gropar",
      text: "Ta med ett rejält steg bar mark runt om, som bas för volymen. Håll enheten högt så att den ser högens topp och gropens botten.",
    },
    {
      title: "För schakt/fyll",
      text: "Ta före grävningen med minst tre saker som blir kvar, och mark som inte ska röras. Ta med dem igen i den senare skanningen.",
    },
    {
      title: "Största storlek",
      text: "Stapeln visar hur mycket av största storleken som används, och behöver inte fyllas. Vid 2 miljoner trianglar stannar skanningen, och allt sparas.",
    },
  ],
  viewerTips: [
    {
      title: "Flytta vyn",
      text: "Dra för att vrida modellen, nyp för att zooma och dra med två fingrar för att panorera. Håll på en punkt för att vrida runt den. Ytor syns bara från den sida du skannade.",
    },
    {
      title: "Mäta",
      text: "Välj ett verktyg och tryck på modellen. Zooma in först för en exakt punkt. Allt sparas direkt. Tryck på ett resultat för att se alla värden, namnge eller ta bort det, eller gå vidare till Material.",
    },
    {
      title: "Volymer",
      text: "Titta ovanifrån och tryck på marken strax utanför högen eller gropen. Basen följer markens lutning, eller ligger vågrätt på dess medelhöjd. ”≈” visar att ett värde bygger på oskannad eller lagad yta.",
    },
    {
      title: "Planhet",
      text: "Blått är en svacka och rött en bula, mätt från ytans eget plan, så en lutning färgar den inte. Linjen visar var en rätskiva lämnar störst glipa.",
    },
    {
      title: "Beskära och ta bort",
      text: "Det som beskärningen döljer går inte att trycka på. Hålet efter ett borttaget föremål lagas efter ytan runt om. Originalet finns kvar, och Ångra i respektive verktyg tar tillbaka det.",
    },
  ],
};
