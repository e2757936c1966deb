import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MESSAGES } from "../../src/i18n/translator.js";

const SOURCE_FOLDER = join(__dirname, "../../src");
const WHOLE_KEY_IN_SOURCE = /(?:\bt|Refusal)\(\s*"([\w.]+)"/g;

const isPlural = (message) => typeof message === "object" && "one" in message;

/** Every message under its dotted key. The forms of a plural count as one message. */
function flatten(messages, prefix = "") {
  return Object.entries(messages).flatMap(([name, message]) =>
    typeof message === "string" || isPlural(message)
      ? [[prefix + name, message]]
      : flatten(message, `${prefix}${name}.`),
  );
}

function blanksByKey(language) {
  const blanksOf = (message) => [...new Set(JSON.stringify(message).match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(flatten(MESSAGES[language]).map(([key, message]) => [key, blanksOf(message)]));
}

test.each(["sv", "ru"])("%s has every English message, with the same blanks", (language) => {
  expect(blanksByKey(language)).toEqual(blanksByKey("en"));
});

test("every Russian plural has all four forms", () => {
  const plurals = flatten(MESSAGES.ru).filter(([, message]) => isPlural(message));

  expect(plurals.filter(([, { few, many, other }]) => !(few && many && other))).toEqual([]);
});

test("every message that the code names exists", () => {
  const files = readdirSync(SOURCE_FOLDER, { recursive: true }).filter((name) => name.endsWith(".js"));
  const source = files.map((name) => readFileSync(join(SOURCE_FOLDER, name), "utf8")).join("\n");
  const keys = [...source.matchAll(WHOLE_KEY_IN_SOURCE)].map((match) => match[1]);

  const missing = keys.filter((key) => key.split(".").reduce((part, name) => part?.[name], MESSAGES.en) === undefined);

  expect(missing).toEqual([]);
});
