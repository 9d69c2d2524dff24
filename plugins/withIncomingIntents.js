const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const ON_CREATE = `    // Android repeats the first intent when it restores the app, which would import its file again.
    val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromHistory) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    markSharedTextFile(intent)`;

const MEMBERS = `  override fun onNewIntent(intent: android.content.Intent) {
    markSharedTextFile(intent)
    super.onNewIntent(intent)
  }

  // expo-sharing takes "text/plain" to mean shared words, and would drop a shared .txt file.
  private fun markSharedTextFile(shared: android.content.Intent) {
    if (shared.type == "text/plain" && shared.hasExtra(android.content.Intent.EXTRA_STREAM)) {
      shared.setDataAndType(shared.data, "application/octet-stream")
    }
  }`;

function insert(src, tag, newSrc, anchor, offset) {
  return CodeGenerator.mergeContents({ src, tag, newSrc, anchor, offset, comment: "//" }).contents;
}

/** Mends the intents that bring files, before the libraries that read them see them. */
module.exports = function withIncomingIntents(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    const created = insert(contents, "incoming-on-create", ON_CREATE, /super\.onCreate\(/, 0);
    mod.modResults.contents = insert(
      created,
      "incoming-members",
      MEMBERS,
      /^class MainActivity/,
      1,
    );
    return mod;
  });
};
