export const terrain = {
  layoutHasNoArea: "Utsättningen omsluter ingen yta att schakta. Välj en rektangel eller en kontur.",
  sectionMissesDig: "Linjen går utanför schakten. Dra den tvärs över schakten.",
  outlineCrossesItself: "Konturen korsar sig själv. Sätt punkterna i ordning runt högen eller gropen.",
  outlineHasNoArea: "Konturen omsluter ingen mark. Sätt minst tre punkter runt högen eller gropen.",
  tooLittleScanned:
    "Bara %{share} av ytan innanför konturen är skannad, och en volym kräver hälften. Skanna från alla håll och uppifrån.",
  notRound:
    "Här hittades inget runt rör och ingen rund pelare. Tryck på en rak del som är skannad minst en tredjedel av varvet.",
  noGround: "Skanningen visar ingen mark. Rikta enheten mot marken när du skannar.",
  tooFewCommonPoints: "Schakt/fyll kräver minst 3 gemensamma punkter. Välj samma fasta punkter i båda skanningarna.",
  commonPointsBunched:
    "De gemensamma punkterna ligger för tätt. Sprid ut dem över platsen, så att tre ligger minst %{spacing} från varandra.",
  commonPointsDisagree:
    "De gemensamma punkterna stämmer inte överens: punkt %{number} avviker %{gap}. Välj den igen, på samma ställe i båda skanningarna.",
  noSharedGround: "Skanningarna visar ingen gemensam mark. Skanna samma mark båda gångerna.",
  noFlatSurface:
    "Här hittades ingen vägg, inget golv och inget tak. Tryck på en fri, välskannad del en bit från kanterna.",
  noObject: "Här hittades inget föremål. Tryck på något som sticker ut från golvet, marken eller en vägg.",
  objectTooLarge:
    "Föremålet, eller något som sitter ihop med det, når mer än %{reach} från där du tryckte. Tryck närmare mitten eller välj ett mindre.",
  removingNeedsMesh: "Föremål kan inte tas bort ur ett punktmoln. Skanna med Terräng/objekt eller Tomt.",
};
