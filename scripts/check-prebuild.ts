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
  "uiMode",
  "fontScale",
  "density",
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

/** From Android 15 on, a text view would wrap a word that React Native measured as fitting. */
function checkWrapping(project: string): void {
  const styles = read(project, "android/app/src/main/res/values/styles.xml");
  const itemsOf = (name: string): string =>
    captures(styles, new RegExp(`<style name="${name}"(.*?)</style>`, "gs")).join();
  const [textStyle = ""] = captures(itemsOf("AppTheme"), /android:textViewStyle">@style\/(\w+)/g);
  assert.match(itemsOf(textStyle), /"android:useBoundsForWidth"[^>]*>false</);
  assert.match(styles, /<resources xmlns:tools=/);
  console.log("Android: text wraps as it was measured.");
}

/** The songs' remembered keys are in AsyncStorage, which iOS leaves out of a backup by default. */
function checkSystemBackups(project: string): void {
  const android = join(project, "android/app/src/main");
  const manifest = read(android, "AndroidManifest.xml");
  const files = captures(manifest, /(?:fullBackupContent|dataExtractionRules)="@([^"]+)"/g);
  assert.equal(files.length, 2);
  for (const file of files) {
    const excluded = captures(read(android, `res/${file}.xml`), /<exclude [^>]*path="([^"]+)"/g);
    assert.ok(excluded.includes("songs-previous") && !excluded.includes("songs"));
  }
  const plist = read(project, "ios/ChordChartSongbook/Info.plist");
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  console.log(
    "The systems' backups take the songbook, and Android's leaves out previous versions.",
  );
}

/** A .cho file has no type of its own on Android, where it arrives as "application/octet-stream". */
function checkIncomingOnAndroid(project: string): void {
  const sources = join(project, "android/app/src/main");
  const manifest = read(sources, "AndroidManifest.xml");
  const filters = captures(manifest, /<intent-filter(.*?)<\/intent-filter>/gs);
  for (const action of ["VIEW", "SEND", "SEND_MULTIPLE"]) {
    const filter = filters.find((one) => one.includes(`.${action}"`) && one.includes("mimeType"));
    const types = captures(filter ?? "", /android:mimeType="([^"]+)"/g);
    for (const type of [
      "text/*",
      "application/xml",
      "application/zip",
      "application/octet-stream",
    ]) {
      assert.ok(types.includes(type), `${action} does not take ${type}.`);
    }
    const schemes = captures(filter ?? "", /android:scheme="([^"]+)"/g);
    // The development client adds its own scheme to every filter that has one.
    const ours = schemes.filter((scheme) => !scheme.startsWith("exp+"));
    assert.deepEqual(ours, action === "VIEW" ? ["content"] : []);
  }
  assert.ok(
    filters.some((filter) => filter.includes('scheme="exp+') && !filter.includes("mimeType")),
    "A link could not open the development build.",
  );
  assert.match(manifest, /android:launchMode="singleTask"/);
  assert.match(read(sources, "res/values/strings.xml"), /name="share_into_scheme"/);
  const activity = read(sources, "java/app/chordchart/songbook/MainActivity.kt");
  assert.match(activity, /markSharedTextFile\(intent\)\s*super\.onNewIntent/);
  assert.match(activity, /LAUNCHED_FROM_HISTORY.*markSharedTextFile\(intent\).*super\.onCreate/s);
  console.log("Android: files can be opened with the app, and shared to it.");
}

/** The app reads the copy that iOS puts in its Inbox, so files must not be opened in place. */
function checkIncomingOnIos(project: string): void {
  const folder = join(project, "ios/ChordChartSongbook");
  const plist = read(folder, "Info.plist");
  const listedUnder = (key: string): string[] =>
    captures(plist, new RegExp(`<key>${key}</key>(.*?)</array>`, "gs")).flatMap((list) =>
      captures(list, /<string>([^<]+)</g),
    );
  const opened = listedUnder("LSItemContentTypes");
  const declared = captures(plist, /UTTypeIdentifier<\/key>\s*<string>([^<]+)</g);
  for (const type of [...declared, "public.plain-text", "public.xml", "public.zip-archive"]) {
    assert.ok(opened.includes(type), `iOS does not offer the app for ${type}.`);
  }
  for (const extension of ["cho", "chopro", "chordpro", "onsong", "sbp", "sbpbackup"]) {
    assert.ok(
      listedUnder("public.filename-extension").includes(extension),
      `No type has .${extension}.`,
    );
  }
  assert.match(plist, /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/);
  assert.doesNotMatch(read(folder, "ChordChartSongbook.entitlements"), /<key>/);
  console.log("iOS: files can be opened with the app, which has no entitlement.");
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
  checkWrapping(project);
  checkSystemBackups(project);
  checkIncomingOnAndroid(project);
  checkIncomingOnIos(project);
});
