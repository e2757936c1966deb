export const photoModel = {
  open: "3D",
  look: "Foto",
  takePhotos: "Ta foton",
  rebuild: "Bygg om",
  building: "Bygger fotomodellen…",
};
