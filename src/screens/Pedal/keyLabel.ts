import type { TFunction } from "i18next";
import { isNamedKey } from "@/lib/stage/pedalKeys";

export function keyLabel(t: TFunction, key: string): string {
  return isNamedKey(key) ? t(`pedal.key.${key}`) : key;
}
