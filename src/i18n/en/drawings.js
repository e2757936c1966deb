export const drawings = { scale: "Scale %{name}" };
