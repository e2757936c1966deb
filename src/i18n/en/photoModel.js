export const photoModel = {
  open: "3D",
  look: "Photo",
  takePhotos: "Take photos",
  rebuild: "Rebuild",
  building: "Building the photo model…",
};
