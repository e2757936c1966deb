export const projects = {
  title: "Projekt",
  new: "Nytt projekt",
  baseName: "Projekt",
  emptyTitle: "Mät, skanna och sätt ut",
  empty:
    "Börja med ett projekt för bostaden, jobbet eller tomten. Allt stannar på den här enheten och fungerar utan nät.",
  captureCount: { one: "%{count} mätning", other: "%{count} mätningar" },
  report: "Projekt-PDF",
  deleteWarning: "Alla dess mätningar och filer raderas från enheten. Det går inte att ångra.",
};
