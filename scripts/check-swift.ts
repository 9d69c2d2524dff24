/** Parses the app's Swift, and fails on a syntax error. It does not check names or types. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ swift });

/** The parser marks text that it cannot read, and invents an empty token where one is missing. */
function faultyLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const faulty = node.kind() === "ERROR" || start.index === end.index;
  return faulty ? [start.line + 1] : node.children().flatMap(faultyLines);
}

function faultsIn(source: string): number[] {
  return faultyLines(parse("swift", source).root());
}

const files = readdirSync("modules", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".swift"))
  .map((file) => join("modules", file));
assert.notEqual(files.length, 0, "No Swift file was found.");

for (const file of files) {
  const source = readFileSync(file, "utf8");
  const faults = faultsIn(source);
  assert.deepEqual(faults, [], `${file} does not parse at line ${faults.join(", ")}.`);
  const withoutLastBrace = source.slice(0, source.lastIndexOf("}"));
  assert.notDeepEqual(faultsIn(withoutLastBrace), [], `The parser accepts a broken ${file}.`);
}
console.log(`Swift: ${files.length} files parse.`);
