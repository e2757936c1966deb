export const projects = {
  title: "Projects",
  new: "New project",
  baseName: "Project",
  emptyTitle: "Measure, scan and stake out",
  empty: "Start with a project for the home, job or site. Everything stays on this device, and works offline.",
  captureCount: { one: "%{count} capture", other: "%{count} captures" },
  report: "Project PDF",
  deleteWarning: "All its captures and files are deleted from this device. This can’t be undone.",
};
