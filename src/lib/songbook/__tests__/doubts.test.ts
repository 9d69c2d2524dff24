import { doubtsAbout, findDoubts, withDismissal } from "../doubts";
import { summaryFrom } from "./summaries";

const SURE = "[G]Slow [C]down [D7]old [G]tram [C]to [D7]the [G]sea";
const UNSURE = "[Em]Slow [C]down [G]old [D]tram";
const MISFIT = "{key: A}\n[C]Slow [G7]down [D7]old [C]tram";
const FLAGGED = `{key: G}\n${SURE}\n{c: Stop on D}`;

const listed = (songs) =>
  findDoubts(songs).map(({ kind, songs: about }) => `${kind}: ${about.map(({ title }) => title)}`);
const dismissedOf = (songs) => ({ dismissedDoubts: withDismissal([], findDoubts(songs)[0]) });

it("lists the worst first, and neither a sure guess nor a stated key that fits", () => {
  const songs = [
    summaryFrom("Awning", UNSURE),
    summaryFrom("Bus", SURE),
    summaryFrom("Café, Tram", SURE),
    summaryFrom("cafe tram", SURE),
    summaryFrom("Dock", FLAGGED),
    summaryFrom("Elm", MISFIT),
    summaryFrom("Fog", `{key: Em}\n${UNSURE}`),
    summaryFrom("Gate", "Only words"),
  ];
  expect(listed(songs)).toEqual([
    "misfit: Elm",
    "flagged: Dock",
    "twins: Café, Tram,cafe tram",
    "unsure: Awning",
  ]);
});

it("counts each of a setlist's songs once, and shows it a twin from outside the set", () => {
  const songs = [
    summaryFrom("Bus", UNSURE),
    summaryFrom("Tram", UNSURE),
    summaryFrom("Tram", SURE),
  ];
  const { doubts, songCount } = doubtsAbout(findDoubts(songs), [songs[1].id, songs[1].id]);
  expect(doubts.map((doubt) => doubt.songs)).toEqual([songs.slice(1), [songs[1]]]);
  expect(songCount).toBe(1);
});

it("dismisses one doubt, and leaves the song's others", () => {
  const text = `${UNSURE}\n{c: Stop on D}`;
  const dismissed = dismissedOf([summaryFrom("Tram", text)]);
  expect(listed([summaryFrom("Tram", text, dismissed)])).toEqual(["unsure: Tram"]);
});

it("lists a song again for a new flagged line, and not for a new verse", () => {
  const dismissed = dismissedOf([summaryFrom("Tram", FLAGGED)]);
  expect(listed([summaryFrom("Tram", `${FLAGGED}\n${SURE}`, dismissed)])).toEqual([]);
  expect(listed([summaryFrom("Tram", `${FLAGGED}\n{c: End on Em}`, dismissed)])).toEqual([
    "flagged: Tram",
  ]);
});

it("lists twins that were kept again only when another joins them", () => {
  const dismissed = dismissedOf([summaryFrom("Tram", SURE), summaryFrom("Tram", SURE)]);
  const kept = [summaryFrom("Tram", SURE, dismissed), summaryFrom("Tram", SURE, dismissed)];
  expect(listed(kept)).toEqual([]);
  expect(listed([...kept, summaryFrom("Tram", SURE)])).toEqual(["twins: Tram,Tram,Tram"]);
});
