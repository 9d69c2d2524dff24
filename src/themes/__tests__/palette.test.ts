import { DARK, LIGHT } from "../palette";

function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each([LIGHT, DARK])("the $scheme theme", (palette) => {
  const below = (least, inks, grounds) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(palette[ink], palette[ground]) < least)
        .map((ground) => `${ink} on ${ground}`),
    );

  it("keeps the stage's text at 7:1", () => {
    expect(below(7, ["lyric", "chord", "aside"], ["page", "well", "card"])).toEqual([]);
    expect(below(7, ["alarm"], ["page"])).toEqual([]);
  });

  it("keeps all other text at 4.5:1", () => {
    expect(below(4.5, ["ink", "faintInk", "danger"], ["page", "card", "sheet", "well"])).toEqual(
      [],
    );
    expect(below(4.5, ["reversedInk"], ["ink", "danger"])).toEqual([]);
  });
});
