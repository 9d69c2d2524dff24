/** Generates the native projects in a temporary copy, and checks what a phone would be given. */
import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { LANGUAGES } from "@/lib/model/settings";
import { inTemporaryFolder, npx } from "./run-tool";

const INPUTS = ["package.json", "app.json", "assets", "modules", "plugins"];
const SURVIVED_CHANGES = [
  "keyboard",
  "keyboardHidden",
  "navigation",
  "locale",
  "layoutDirection",
  "orientation",
];

function linking(project: string, command: string, platform: string): string {
  return npx(["expo-modules-autolinking", command, "--platform", platform, "--json"], project);
}

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, capture]) => capture ?? []);
}

function read(...path: string[]): string {
  return readFileSync(join(...path), "utf8");
}

function permissionsIn(manifest: string): string[] {
  return captures(
    manifest,
    /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"/g,
  );
}

function checkLinks(project: string): void {
  assert.match(linking(project, "resolve", "apple"), /"class":"PedalKeysModule"/);
  assert.match(
    linking(project, "resolve", "android"),
    /"app\.chordchart\.pedalkeys\.PedalKeysModule"/,
  );
  console.log("The pedal module links on iOS and Android.");
}

/** The manifest of every Expo module and React Native library that the app links. */
function libraryManifests(project: string): string[] {
  const linked = ["resolve", "react-native-config"].map((command) =>
    linking(project, command, "android"),
  );
  return captures(linked.join(), /"sourceDir":"([^"]+)"/g)
    .map((folder) => join(folder, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((path) => read(path));
}

function checkAndroid(project: string): void {
  const sources = join(project, "android/app/src");
  const main = read(sources, "main/AndroidManifest.xml");
  const asked = new Set([main, ...libraryManifests(project)].flatMap(permissionsIn));
  const removed = permissionsIn(read(sources, "release/AndroidManifest.xml"));
  assert.deepEqual(
    [...asked].filter((name) => !removed.includes(name)),
    ["VIBRATE"],
  );
  assert.ok(asked.has("INTERNET"), "A development build could not reach Metro.");

  const handled = captures(main, /android:configChanges="([^"]+)"/g).flatMap((list) =>
    list.split("|"),
  );
  assert.deepEqual(
    SURVIVED_CHANGES.filter((change) => !handled.includes(change)),
    [],
  );

  const locales = read(sources, "main/res/xml/locales_config.xml");
  assert.deepEqual(captures(locales, /android:name="(\w+)"/g), [...LANGUAGES, "in"]);
  console.log(`Android: a release asks only for VIBRATE, and survives ${handled.join(", ")}.`);
}

function checkIos(project: string): void {
  const plist = read(project, "ios/ChordChartSongbook/Info.plist");
  assert.deepEqual(captures(plist, /<key>(\w+UsageDescription)</g), [
    "NSLocalNetworkUsageDescription",
  ]);
  assert.match(
    read(project, "ios/ChordChartSongbook.xcodeproj/project.pbxproj"),
    /Strip Local Network Keys for Release/,
  );

  const [locales = ""] = captures(plist, /CFBundleLocalizations<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(captures(locales, /<string>(\w+)</g), LANGUAGES);
  console.log("iOS: the only usage text is the development launcher's, which a release strips.");
}

/** Built with the iOS 27 SDK, an app that has no scene manifest stops at launch. */
function checkSceneLifeCycle(project: string): void {
  const folder = join(project, "ios/ChordChartSongbook");
  assert.match(
    read(folder, "Info.plist"),
    /<key>UIApplicationSceneManifest<.*<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  const delegate = read(folder, "AppDelegate.swift");
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
  assert.match(linking(project, "resolve", "apple"), /PlainTypingSubscriber/);
  console.log("iOS: the app starts from a scene.");
}

/** A right-to-left phone would mirror the cells of a lyric. */
function checkText(project: string): void {
  const android = join(project, "android/app/src/main");
  const plist = read(project, "ios/ChordChartSongbook/Info.plist");
  assert.match(read(android, "res/values/strings.xml"), /ExpoLocalization_supportsRTL[^>]*>false</);
  assert.match(plist, /ExpoLocalization_supportsRTL<\/key>\s*<false/);
  for (const font of ["NotoSansJP_500Medium.ttf", "NotoSansJP_700Bold.ttf"]) {
    assert.ok(existsSync(join(android, "assets/fonts", font)), `Android lacks ${font}.`);
    assert.ok(plist.includes(font), `iOS lacks ${font}.`);
  }
  console.log("Text runs left to right, and the Japanese fonts are part of both apps.");
}

inTemporaryFolder((project) => {
  for (const input of INPUTS) cpSync(input, join(project, input), { recursive: true });
  symlinkSync(resolve("node_modules"), join(project, "node_modules"));
  npx(["expo", "prebuild", "--no-install"], project);
  checkLinks(project);
  checkAndroid(project);
  checkIos(project);
  checkSceneLifeCycle(project);
  checkText(project);
});
