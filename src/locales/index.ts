import de from "./de";
import en from "./en";
import es from "./es";
import fr from "./fr";
import id from "./id";
import it from "./it";
import ja from "./ja";
import pt from "./pt";

export const TRANSLATIONS = { en, es, pt, de, fr, it, ja, id };
