export const scanning = {
  nothingScanned: "Inget har skannats än. För enheten sakta över det du vill mäta.",
  finish: "Avsluta skanning",
  size: "Andel av största skanning",
  stoppedBy: {
    heat: "Enheten är för varm, så skanningen har stoppats. Allt hittills är kvar.",
    limit: "Skanningen har nått sin största storlek och har stoppats. Allt är kvar.",
  },
};
