// npm runs this after an install. It leaves an unpacked archive, and hooks already chosen, alone.
const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");

const hooksPath = (...value) => spawnSync("git", ["config", "core.hooksPath", ...value]);

if (existsSync(".git") && hooksPath().status !== 0) hooksPath(".githooks");
