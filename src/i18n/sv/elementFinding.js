export const elementFinding = {
  noWall: "Ingen vägg hittades. Ställ dig framför dörren eller fönstret och skanna väggen runt om.",
  noOpening:
    "Varken dörr eller fönster hittades i väggen. Ta ett steg åt vänster och åt höger, så att kameran ser in i båda smygarna.",
  noStair:
    "Ingen trappa hittades. Skanna minst två steg och golvet nedanför, och rikta kameran ned mot planstegen medan du går upp.",
  noFloor: "Golvet hittades inte, och höjden mäts från det. Skanna även golvet runt möbeln.",
  noPiece: "Ingen möbel hittades där du tryckte. Tryck på ovansidan eller framsidan och gå runt möbeln.",
  pieceTooLarge:
    "Möbeln, eller något som den står emot, når mer än %{reach} från där du tryckte. Flytta den från möblerna intill och tryck närmare mitten.",
};
