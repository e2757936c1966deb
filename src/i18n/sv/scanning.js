export const scanning = {
  nothingScanned: "Inget har skannats än. För enheten sakta över det du vill mäta.",
  finish: "Avsluta skanning",
  nearLimit: "Skanningen är nästan full. Avsluta snart",
  resume: "Fortsätt skanna",
  discard: "Radera den ofärdiga skanningen",
  discardQuestion: { title: "Radera den ofärdiga skanningen?", text: "Allt som är klart finns kvar." },
  stoppedBy: {
    heat: "Enheten är för varm, så skanningen har stoppats. Allt hittills är kvar.",
    limit: "Skanningen har nått sin största storlek och har stoppats. Allt är kvar.",
  },
};
