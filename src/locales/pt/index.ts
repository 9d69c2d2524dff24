import common from "./common.json";
import stage from "./stage.json";
import songs from "./songs.json";
import editor from "./editor.json";
import importing from "./importing.json";
import setlists from "./setlists.json";
import settings from "./settings.json";
import pedal from "./pedal.json";
import pro from "./pro.json";
import diagram from "./diagram.json";

export default { common, stage, songs, editor, importing, setlists, settings, pedal, pro, diagram };
