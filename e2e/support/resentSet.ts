import { band } from "../../src/lib/transfer/plan/__tests__/phone";
import { importSongs, pickSongs } from "./songs";

/**
 * Imports the leader's Friday, and then its next version together with the first one again. The next
 * has Tram in A, and Bus. Returns the open summary, the leader, and the leader's file as it is then.
 */
export async function receiveResentSet(page) {
  const { leader, first } = band();
  const sent = (text = leader.send()) => [{ name: "Friday.cho", text }];
  await importSongs(page, sent(first));
  leader.pickKey("Friday", 0, "A");
  leader.addEntry("Friday", "Bus");
  return { leader, sent, summary: await pickSongs(page, [...sent(), ...sent(first)]) };
}
