const planKey =
  "Den streckade linjen är utsättningen, den svarta är schaktbotten och den violetta är släntkrönet. De yttre måtten gäller hela schakten.";

export const excavation = {
  noSizesYet: "Måtten är inte ifyllda",
  fillIn: "Fyll i fälten nedan så får du volymer och antal lass.",
  design: "Förutsättningar",
  volumes: "Volymer och djup",
  bottomAndDepths: "Botten och djup",
  loads: { one: "%{count} lass", other: "%{count} lass" },
  toTheBottom: "Från marken till schaktbotten",
  onEverySide: "På varje sida",
  safety: "Tumstock bedömer inte om en slänt är säker. Begär ledningsanvisning för kablar och rör innan du gräver.",
  inputs: {
    depthM: "Djup",
    workingSpaceM: "Arbetsutrymme",
    slopeHV: "Slänt (bredd : djup)",
    bulkFactor: "Svällfaktor",
    truckCapacityM3: "Lastbilens volym",
  },
  slope: {
    hint: "0 är lodrätt",
    angle: "%{angle} lutning",
    vertical: "%{angle}, lodrätt",
    notRun: "Ange bara släntens bredd delad med djupet, till exempel 1,5.",
  },
  figures: {
    cutM3: "Fast volym",
    looseM3: "Lös volym",
    truckloads: "Antal lass",
    fillM3: "Fyll",
    bottomAreaM2: "Bottenarea",
    layoutAreaM2: "Utsatt area",
    leastDepthM: "Minsta djup",
    meanDepthM: "Medeldjup",
    greatestDepthM: "Största djup",
    slopeDeg: "Släntvinkel",
    scannedShare: "Andel skannad mark",
  },
  basis: "Lass och djup gäller",
  bases: {
    level: {
      short: "Plan",
      name: "Plan mark (prismatoidformeln)",
      cut: "Fast volym, plan mark (prismatoidformeln)",
      counted: "Räknat på plan mark",
      depth: "Marken antas vara plan.",
      sectionKey: "Violett är schakt. Den streckade marken antas vara plan.",
    },
    scanned: {
      short: "Skannad",
      name: "Skannad mark",
      cut: "Fast volym, skannad mark",
      counted: "Räknat mot skannad mark",
      depth: "Botten ligger på angivet djup under markens medelnivå inom utsättningen.",
      sectionKey: "Violett är schakt, blått är fyll. Streckad mark är inte skannad.",
    },
  },
  ground: {
    reading: "Läser in marken…",
    whole: "All mark som ska schaktas är skannad.",
    partly: "%{share} av marken som ska schaktas är skannad. Resten är uppskattad från marken intill.",
    tooLittle: "%{share} av marken som ska schaktas är skannad. Det krävs %{needed} för att räkna mot den.",
    whatToScan: "Gå över hela utsättningen och %{reach} runt om, med kameran mot marken.",
    siteGone: "Utsättningen är borttagen, så starta en ny schakt för att skanna mer.",
    scanMore: "Skanna mer mark",
  },
  plan: { title: "Plan", key: planKey },
  section: {
    title: "Sektion",
    tapFirst: "Tryck på två punkter för en ny sektion",
    tapSecond: "Tryck på den andra punkten",
    tooClose: "Punkterna ligger för nära varandra. Tryck på var sin sida om schakten.",
    misses: "Linjen går utanför utsättningen. Tryck på var sin sida om den streckade konturen.",
    tips: [
      {
        title: "Rita en sektion",
        text: "Tryck på två punkter i planen. Sektionen går genom dem och tvärs över hela schakten, med S1 till vänster. En linje som är nästan parallell med en sida görs parallell. Rapporten och DXF-filen visar samma sektion.",
      },
      { title: "Läs planen", text: planKey },
      {
        title: "Läs sektionen",
        text: "Höjd och längd har samma skala. En sektion som går snett över en slänt visar den flackare än den är. Nyp för att zooma, eller vrid enheten.",
      },
    ],
  },
  asDug: {
    open: "3D-vy",
    tips: [
      {
        title: "Färdig schakt",
        text: "Färgerna visar hur djupt det ska grävas på varje ställe, och ett djup under 0 är fyll. Grå mark lämnas orörd. Den vita konturen är utsättningen, på schaktbotten.",
      },
      {
        title: "Se dig omkring",
        text: "Dra för att vrida, nyp för att zooma och dra med två fingrar för att flytta. När du exporterar kommer den aktuella vyn med i rapporten.",
      },
    ],
  },
  tips: [
    {
      title: "Innan du gräver",
      text: "Begär först ledningsanvisning för kablar och rör: skanningen ser inget under mark. Tumstock bedömer inte om en slänt är säker. Det beror på jordart, vatten, djup och laster nära kanten, så följ gällande regler och fråga någon sakkunnig.",
    },
    {
      title: "Arbetsutrymme och slänt",
      text: "Botten är utsättningen plus arbetsutrymmet på varje sida. Slänten anges som bredd : djup, så 1 är 45°, 2 är flackare och 0 är lodrätt. Står det 1:1,5 (höjd : bredd) på ritningen skriver du 1,5, och för 2:1 skriver du 0,5.",
    },
    {
      title: "Plan eller skannad?",
      text: "Plan antar att marken är vågrät och använder prismatoidformeln. Skannad följer den verkliga marken: djupet räknas från medelnivån inom utsättningen, och slänterna går ut tills de möter marken. Ditt val ger lös volym och antal lass.",
    },
    {
      title: "Lös volym och fyll",
      text: "Jord sväller när den grävs upp: lös volym är fast volym × svällfaktor. Lassen räknas på volym, så kontrollera också bilens maxlast. Fyll behövs där marken ligger under botten, och dras inte av från det som körs bort.",
    },
  ],
};
