/** The name of the reason for which a correction is refused, and the id of the element in its way. */
export function refusalOf(correct) {
  try {
    correct();
    return null;
  } catch (error) {
    if (!error.key) throw error;
    return [error.key.replace("rooms.refused.", ""), error.values.elementId].filter(Boolean).join(" ");
  }
}
