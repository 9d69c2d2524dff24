import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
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
