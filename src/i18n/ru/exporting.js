export const exporting = {
  export: "Экспорт",
  report: "Отчёт",
  share: "Поделиться",
  writing: "Запись файла",
  printFailed: "Не удалось создать PDF. Проверьте свободное место на устройстве и повторите.",
  formats: {
    pdf: { name: "Отчёт PDF", explanation: "Снимки, чертежи и таблицы" },
    csv: { name: "Таблицы CSV", explanation: "Для электронных таблиц" },
    dxf: { name: "Чертёж DXF", explanation: "Для САПР, в натуральную величину" },
    ply: { name: "Модель PLY", explanation: "Для программ обработки сканов" },
    obj: { name: "Модель OBJ", explanation: "Для большинства 3D-программ" },
    usdz: { name: "Модель USDZ", explanation: "Открывается на iPhone, iPad и Mac" },
    photoUsdz: { name: "Фотомодель USDZ", explanation: "С текстурами, для iPhone, iPad и Mac" },
    photoObj: { name: "Фотомодель OBJ", explanation: "Архив ZIP с материалами и текстурами" },
    photos: { name: "Фотографии", explanation: "Архив ZIP, чтобы собрать модель в другой программе" },
    screenshot: { name: "Снимок экрана", explanation: "Последний вид с размерами" },
  },
};
