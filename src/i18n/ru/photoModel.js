export const photoModel = {
  open: "3D",
  look: "Фото",
  takePhotos: "Фотосъёмка",
  rebuild: "Пересобрать",
  building: "Собираем фотомодель…",
};
