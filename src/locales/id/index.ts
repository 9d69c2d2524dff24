import backup from "./backup.json";
import browser from "./browser.json";
import chart from "./chart.json";
import common from "./common.json";
import diagram from "./diagram.json";
import editor from "./editor.json";
import importing from "./importing.json";
import keys from "./keys.json";
import pedal from "./pedal.json";
import pro from "./pro.json";
import rehearsal from "./rehearsal.json";
import set from "./set.json";
import setlists from "./setlists.json";
import settings from "./settings.json";
import songs from "./songs.json";
import stage from "./stage.json";
import storage from "./storage.json";
import timing from "./timing.json";

export const id = {
  backup,
  browser,
  chart,
  common,
  diagram,
  editor,
  importing,
  keys,
  pedal,
  pro,
  rehearsal,
  set,
  setlists,
  settings,
  songs,
  stage,
  storage,
  timing,
};
