import { pedalKeys } from "@modules/pedal-keys";
import { ANY_KEY } from "@/lib/stage/pedalKeys";

const claims = new Set<{ keys: readonly string[] }>();

function takeClaimedKeys(): void {
  pedalKeys?.take([...new Set([...claims].flatMap((claim) => claim.keys))]);
}

/**
 * Takes these keys from the system and reports each press once, however long it is held, except
 * while a text field has focus. The function returned gives them back.
 */
export function listenForKeys(keys: readonly string[], onKey: (key: string) => void): () => void {
  const claim = { keys };
  const subscription = pedalKeys?.addListener("onKey", ({ key }) => {
    if (keys.includes(key) || keys.includes(ANY_KEY)) onKey(key);
  });
  claims.add(claim);
  takeClaimedKeys();
  return () => {
    subscription?.remove();
    claims.delete(claim);
    takeClaimedKeys();
  };
}
