import type { Settings } from "@/lib/model/settings";

export const PEDAL_ACTIONS = ["next", "previous", "scroll"] as const;

export type PedalAction = (typeof PEDAL_ACTIONS)[number];
export type PedalMapping = Pick<Settings, "pedalNext" | "pedalPrev" | "pedalScroll">;

export const DEFAULT_MAPPING: PedalMapping = {
  pedalNext: null,
  pedalPrev: null,
  pedalScroll: null,
};

const SETTING_OF = { next: "pedalNext", previous: "pedalPrev", scroll: "pedalScroll" } as const;

const DEFAULT_KEYS: Record<PedalAction, string[]> = {
  next: ["PageDown", "ArrowDown", "ArrowRight"],
  previous: ["PageUp", "ArrowUp", "ArrowLeft"],
  scroll: [],
};

function actionAssigned(mapping: PedalMapping, key: string): PedalAction | undefined {
  return PEDAL_ACTIONS.find((action) => mapping[SETTING_OF[action]] === key);
}

/** The key assigned to an action, or else those of its default keys that no other action took. */
export function keysFor(mapping: PedalMapping, action: PedalAction): string[] {
  const assigned = mapping[SETTING_OF[action]];
  if (assigned !== null) return [assigned];
  return DEFAULT_KEYS[action].filter((key) => actionAssigned(mapping, key) === undefined);
}

export function actionFor(mapping: PedalMapping, key: string): PedalAction | undefined {
  return PEDAL_ACTIONS.find((action) => keysFor(mapping, action).includes(key));
}

/** A key never has two jobs: an action that already had this key trades with the one taking it. */
export function assignKey(mapping: PedalMapping, action: PedalAction, key: string): PedalMapping {
  const holder = actionAssigned(mapping, key) ?? action;
  return {
    ...mapping,
    [SETTING_OF[holder]]: mapping[SETTING_OF[action]],
    [SETTING_OF[action]]: key,
  };
}

export function unassign(mapping: PedalMapping, action: PedalAction): PedalMapping {
  return { ...mapping, [SETTING_OF[action]]: null };
}
