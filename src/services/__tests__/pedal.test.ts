/** @jest-environment jsdom */
import { readFileSync } from "node:fs";
import { ANY_KEY, NAMED_KEYS, PEDAL_KEYS } from "@/lib/stage/pedalKeys";
import { listenForKeys } from "../pedal.web";

const ANDROID = "android/src/main/java/app/chordchart/pedalkeys";
const source = (file: string) => readFileSync(`modules/pedal-keys/${file}`, "utf8");
const table = (file: string, row: RegExp) =>
  Object.fromEntries(
    [...source(file).matchAll(row)].map(({ groups }) => [groups.name, groups.code]),
  );

/** Each name, with Android's key code, UIKit's input and the browser's `key`. */
const KEYS = [
  ["PageDown", "PAGE_DOWN", "UIKeyCommand.inputPageDown", "PageDown"],
  ["PageUp", "PAGE_UP", "UIKeyCommand.inputPageUp", "PageUp"],
  ["ArrowDown", "DPAD_DOWN", "UIKeyCommand.inputDownArrow", "ArrowDown"],
  ["ArrowUp", "DPAD_UP", "UIKeyCommand.inputUpArrow", "ArrowUp"],
  ["ArrowRight", "DPAD_RIGHT", "UIKeyCommand.inputRightArrow", "ArrowRight"],
  ["ArrowLeft", "DPAD_LEFT", "UIKeyCommand.inputLeftArrow", "ArrowLeft"],
  ["Home", "MOVE_HOME", "UIKeyCommand.inputHome", "Home"],
  ["End", "MOVE_END", "UIKeyCommand.inputEnd", "End"],
  ["Space", "SPACE", '" "', " "],
  ["Enter", "ENTER", '"\\r"', "Enter"],
  ["Backspace", "DEL", '"\\u{8}"', "Backspace"],
];
const column = (index: number) => Object.fromEntries(KEYS.map((row) => [row[0], row[index]]));

function heard(events: KeyboardEventInit[], target: Element = document.body, keys = PEDAL_KEYS) {
  const reported = [];
  const stop = listenForKeys(keys, (key) => reported.push(key));
  const passedOn = events.filter((event) =>
    target.dispatchEvent(
      new KeyboardEvent("keydown", { bubbles: true, cancelable: true, ...event }),
    ),
  );
  stop();
  return { reported, passedOn: passedOn.length };
}

describe("Android, iOS and the web agree", () => {
  test("on the names of the keys", () => {
    expect(KEYS.map(([name]) => name)).toEqual(NAMED_KEYS);
    const kotlinRow = /^ +KeyEvent\.KEYCODE_(?<code>\w+).* -> "(?<name>\w+)"$/gm;
    expect(table(`${ANDROID}/KeyNames.kt`, kotlinRow)).toEqual(column(1));
    expect(table("ios/PedalResponder.swift", /^ +"(?<name>\w+)": (?<code>.+),$/gm)).toEqual(
      column(2),
    );
    const typed = [...KEYS.map((row) => row[3]), ..."abcdefghijklmnopqrstuvwxyz0123456789"];
    expect(heard(typed.map((key) => ({ key }))).reported).toEqual(PEDAL_KEYS);
  });

  test.each([`${ANDROID}/PedalKeysModule.kt`, "ios/PedalKeysModule.swift"])(
    "on the module's interface, in %s",
    (file) => {
      const declared = [...source(file).matchAll(/\b(Name|Events|Function|sendEvent)\("(\w+)"/g)];
      expect(Object.fromEntries(declared.map(([, kind, name]) => [kind, name]))).toEqual({
        Name: "PedalKeys",
        Events: "onKey",
        Function: "take",
        sendEvent: "onKey",
      });
    },
  );
});

describe("the web listener", () => {
  test("counts a held key once, and keeps its repeats from the page", () => {
    const held = [false, true, true].map((repeat) => ({ key: "PageDown", repeat }));
    expect(heard(held)).toEqual({ reported: ["PageDown"], passedOn: 0 });
  });

  test("leaves unmapped keys and shortcuts alone", () => {
    const events = [{ key: "End" }, { key: "ArrowLeft", altKey: true }];
    expect(heard(events, document.body, ["ArrowLeft"])).toEqual({ reported: [], passedOn: 2 });
  });

  test("reports any key when asked to, and takes only those listed", () => {
    const events = [{ key: "." }, { key: "F5" }, { key: "*" }, { key: "End" }];
    expect(heard(events, document.body, ["End", ANY_KEY])).toEqual({
      reported: [".", "F5", "*", "End"],
      passedOn: 3,
    });
  });

  test.each(["input", "textarea"])("leaves every key to an %s", (tag) => {
    const field = document.body.appendChild(document.createElement(tag));
    expect(heard([{ key: "ArrowDown" }], field)).toEqual({ reported: [], passedOn: 1 });
  });
});
