export const drawings = { scale: "Масштаб %{name}" };
