export const viewer = {
  model: "3D-модель",
  top: "Вид сверху",
  reset: "Исходный вид",
  zoomIn: "Приблизить",
  zoomOut: "Отдалить",
};
