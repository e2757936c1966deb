import fs from "node:fs";
import path from "node:path";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

const SWIFT_FOLDER = path.join(__dirname, "../../modules/depth-ar/ios");
const swiftFiles = fs.readdirSync(SWIFT_FOLDER).filter((name) => name.endsWith(".swift"));

registerDynamicLanguage({ swift });

// The parser marks what it cannot read as an error, and puts in an empty node for a token that is missing.
function faultyLines(node) {
  if (node.kind() === "ERROR" || node.text() === "") return [node.range().start.line + 1];
  return node.children().flatMap(faultyLines);
}

const syntaxFaultsOf = (source) => faultyLines(parse("swift", source).root());

test.each(swiftFiles)("%s parses", (name) => {
  expect(syntaxFaultsOf(fs.readFileSync(path.join(SWIFT_FOLDER, name), "utf8"))).toEqual([]);
});

test.each(["func stop() {", "let size = max(1, 2", "let = 3"])("the parser finds fault with %s", (source) => {
  expect(syntaxFaultsOf(source)).toContain(1);
});
