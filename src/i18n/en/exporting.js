export const exporting = {
  export: "Export",
  report: "Report",
  share: "Share",
  writing: "Writing the file",
  printFailed: "The PDF could not be made. Check that the device has free space, and try again.",
  formats: {
    pdf: { name: "PDF report", explanation: "Pictures, drawings and tables" },
    csv: { name: "CSV tables", explanation: "For a spreadsheet" },
    dxf: { name: "DXF drawing", explanation: "For CAD, at true size" },
    ply: { name: "PLY model", explanation: "For scan and point-cloud software" },
    obj: { name: "OBJ model", explanation: "For most 3D programs" },
    usdz: { name: "USDZ model", explanation: "Opens on any iPhone, iPad or Mac" },
    photoUsdz: { name: "Photo model, USDZ", explanation: "With its pictures, for iPhone, iPad or Mac" },
    photoObj: { name: "Photo model, OBJ", explanation: "A zip with its materials and pictures" },
    photos: { name: "Photos", explanation: "A zip, to build the model elsewhere" },
    screenshot: { name: "Screenshot", explanation: "The last view, with its measurements" },
  },
};
