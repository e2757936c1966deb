export const LONGEST_NAME = 80;

/** A typed or pasted name as one line, without the spaces around it. */
export function readName(text) {
  const name = text.replace(/[\s\u0000-\u001F]+/g, " ").trim();
  return { name, isTooLong: [...name].length > LONGEST_NAME };
}

/** "Room 1", or "Room 2" if that is taken, and so on. */
export function unusedName(baseName, takenNames) {
  const taken = new Set(takenNames);
  let number = 1;
  while (taken.has(`${baseName} ${number}`)) number++;
  return `${baseName} ${number}`;
}
