import { XMLParser } from "fast-xml-parser";

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlNode[];
}
export type XmlNode = XmlElement | string;

/** The parser's form of a node: its name is the one key beside ":@", which holds its attributes. */
type ParserNode = Record<string, unknown> & { ":@"?: XmlElement["attributes"]; "#text"?: string };

/** The parser refuses external entities, and limits how far a file's own entities expand. */
const parser = new XMLParser({
  preserveOrder: true,
  trimValues: false,
  parseTagValue: false,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  htmlEntities: true,
});

function toNode({ ":@": attributes = {}, "#text": text, ...named }: ParserNode): XmlNode {
  const [name, children] = Object.entries(named)[0] ?? [];
  if (name === undefined) return text ?? "";
  return { name, attributes, children: (children as ParserNode[]).map(toNode) };
}

export function isElement(node: XmlNode): node is XmlElement {
  return typeof node !== "string";
}

/** The root element. Null for a text that is cut short or is not well formed. */
export function readXml(text: string): XmlElement | null {
  try {
    const nodes: ParserNode[] = parser.parse(text.trim(), true);
    return nodes.map(toNode).find(isElement) ?? null;
  } catch {
    return null;
  }
}

/** The elements at a path such as "titles/title". */
export function elementsAt(parent: XmlElement, path: string): XmlElement[] {
  return path
    .split("/")
    .reduce(
      (found, name) =>
        found
          .flatMap(({ children }) => children.filter(isElement))
          .filter((child) => child.name === name),
      [parent],
    );
}

export function textOf(node: XmlNode): string {
  return isElement(node) ? node.children.map(textOf).join("") : node;
}

/** The text of the first element at a path, or "". */
export function textAt(parent: XmlElement, path: string): string {
  return textOf(elementsAt(parent, path)[0] ?? "");
}
