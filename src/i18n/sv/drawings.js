export const drawings = { scale: "Skala %{name}" };
