import { show } from "@/lib/chart/__tests__/show";
import { songFromText } from "@/lib/transfer/songFromText";

const SONG = "G        C\nSlow the tram\nD      G\nTo the bay";
const CHART = show(SONG);

it.each([
  ["SlowTram", "Slow Tram by The Rails", "Slow Tram", "The Rails"],
  ["17", "Slow Tram\nThe Rails", "Slow Tram", "The Rails"],
  ["17", "Slow Tram\r\nby The Rails\r", "Slow Tram", "The Rails"],
  ["17", "Slow Tram by The Rails\nKey: G", "Slow Tram", "The Rails"],
  ["Night Bus", "The Rails - Night Bus", "Night Bus", "The Rails"],
  ["17", "Tram\n\nKey: G | 96 bpm", "Tram", ""],
  ["17", "終電\n作詞・作曲：かもめ", "終電", "かもめ"],
  ["17", "PASA EL TREN", "PASA EL TREN", ""],
  ["DownByTheDepot", "Down by the Depot", "Down by the Depot", ""],
  ["Side by Side", "Side by Side", "Side by Side", ""],
  ["17", "Die Fähre\n\nAuthor: Die Lotsen", "Die Fähre", "Die Lotsen"],
])("in %s.txt, takes the heading %j off the chart", (name, heading, title, artist) => {
  const text = `${heading}\n\n${SONG}`;
  const { song } = songFromText(`${name}.txt`, text);
  expect(song).toMatchObject({ title, artist });
  expect(show(song.body)).toEqual(CHART);
  expect(song.body.replace(/^# /gm, "")).toBe(text);
});

it.each([
  ["17", "Passe le bac\n", "Passe le bac"],
  ["Night Bus", "Slowly and with feeling\n", "Night Bus"],
  ["Night Bus", "Eb - x68886\n", "Night Bus"],
  ["Night Bus", "Standard Tuning\n", "Night Bus"],
  ["17", "HARD RIFF x2\n", "17"],
  ["Night Bus", "MAIN PART\n", "Night Bus"],
  ["Night Bus", "Intro Riff\n", "Night Bus"],
  ["Night Bus", "Tabbed by Ann Writer\n", "Night Bus"],
  ["17", "Down the hill to Harbour Street\nHome before the rain\n", "17"],
  ["17", "Down the hill by night", "17"],
])("in %s.txt, leaves %j in the chart", (name, opening, title) => {
  const body = `${opening}\n${SONG}`;
  expect(songFromText(`${name}.txt`, body).song).toMatchObject({ title, artist: "", body });
});
