// @exodus/bytes takes a global Buffer as proof of Node, and then trusts Expo's TextDecoder, which
// knows only UTF-8. A phone has no Buffer, so the library is loaded here as it is there.
jest.mock("./node_modules/@exodus/bytes/fallback/platform.native.js", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("./node_modules/@exodus/bytes/fallback/platform.native.js");
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
