import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { printDocument } from "@/lib/print/document";
import { A4 } from "@/lib/print/paper";
import { sharePdf } from "../print";
import { device, putFile, wipeDevice } from "./fakeFileSystem";

jest.mock("expo-file-system", () => require("./fakeFileSystem"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the PDF is shared under the setlist's name, in place of an earlier export", async () => {
  wipeDevice();
  printToFileAsync.mockImplementation(async ({ html, width, height }) => {
    putFile("cache/Print/0001.pdf", `${html} on ${width} by ${height}`);
    return { uri: "cache/Print/0001.pdf" };
  });
  await sharePdf({ name: "Friday", html: "old", paper: A4 });
  await sharePdf({ name: "Friday", html: "new", paper: A4 });
  expect([...device.files]).toEqual([["cache/Friday.pdf", "new on 595 by 842"]]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    "cache/Friday.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test.each([
  ["ios", false],
  ["android", true],
])("on %s the page's margins are given once", async (system, inHtml) => {
  jest.replaceProperty(Platform, "OS", system);
  putFile("cache/Print/0002.pdf", "");
  printToFileAsync.mockResolvedValue({ uri: "cache/Print/0002.pdf" });
  const html = printDocument({
    title: "Friday",
    language: "en",
    paper: A4,
    sections: "",
    fonts: [],
  });
  await sharePdf({ name: "Friday", html, paper: A4 });
  const [options] = printToFileAsync.mock.lastCall;
  expect(options.html.includes(`margin:${A4.margin}pt`)).toBe(inHtml);
  expect(options.margins.left).toBe(A4.margin);
});
