import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { id } from "./id";
import { it } from "./it";
import { ja } from "./ja";
import { pt } from "./pt";

/** Getters, since a module runs when it is first used: a start loads only the language that it shows. */
export const TRANSLATIONS = {
  get en(): typeof en {
    return en;
  },
  get es(): typeof es {
    return es;
  },
  get pt(): typeof pt {
    return pt;
  },
  get de(): typeof de {
    return de;
  },
  get fr(): typeof fr {
    return fr;
  },
  get it(): typeof it {
    return it;
  },
  get ja(): typeof ja {
    return ja;
  },
  get id(): typeof id {
    return id;
  },
};
