const { getDefaultConfig } = require("expo/metro-config");
const { addReaderHash } = require("./scripts/reader-hash");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so that start-up does not pay for every screen's tables.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

addReaderHash(config);

module.exports = config;
