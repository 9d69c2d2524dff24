import { Glyph, Path } from "opentype.js";

type Point = [x: number, y: number];

function outline(path: Path, points: Point[]): void {
  points.forEach(([x, y], index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  path.close();
}

function upright(path: Path, x: number, bottom: number, top: number, width: number): void {
  outline(path, [
    [x, bottom],
    [x + width, bottom],
    [x + width, top],
    [x, top],
  ]);
}

function sharp(stem: number): Path {
  const path = new Path();
  const bar = stem * 1.5;
  upright(path, 160 - stem / 2, -30, 740, stem);
  upright(path, 330 - stem / 2, 10, 780, stem);
  for (const middle of [235, 515]) {
    outline(path, [
      [40, middle - 55 - bar / 2],
      [450, middle + 55 - bar / 2],
      [450, middle + 55 + bar / 2],
      [40, middle - 55 + bar / 2],
    ]);
  }
  return path;
}

function flat(stem: number): Path {
  const path = new Path();
  const inner = 60 + stem;
  upright(path, 60, 0, 800, stem);
  path.moveTo(inner, 0);
  path.curveTo(300, 110, 420, 220, 420, 350);
  path.curveTo(420, 500, 250, 520, inner, 420);
  path.lineTo(inner, 420 - stem);
  path.curveTo(220, 470 - stem, 420 - stem * 1.5, 470 - stem, 420 - stem * 1.5, 325);
  path.curveTo(420 - stem * 1.5, 250, 230, 180, inner, stem * 1.3);
  path.close();
  return path;
}

function triangle(stem: number): Path {
  const path = new Path();
  outline(path, [
    [30, 0],
    [690, 0],
    [360, 620],
  ]);
  outline(path, [
    [30 + stem * 1.7, stem],
    [360, 620 - stem * 2.1],
    [690 - stem * 1.7, stem],
  ]);
  return path;
}

function arrow(stem: number): Path {
  const path = new Path();
  const [low, high] = [320 - stem / 2, 320 + stem / 2];
  outline(path, [
    [50, low],
    [480, low],
    [480, 140],
    [750, 320],
    [480, 500],
    [480, high],
    [50, high],
  ]);
  return path;
}

/** The signs that charts need and the source fonts lack, on a 1000-unit em. */
export function musicSigns(stem: number, fixedWidth: number | null): Glyph[] {
  const signs: [string, Path, number][] = [
    ["♯", sharp(stem), 490],
    ["♭", flat(stem), 450],
    ["△", triangle(stem), 720],
    ["→", arrow(stem), 800],
  ];
  return signs
    .filter(([, , width]) => fixedWidth === null || width <= fixedWidth)
    .map(([sign, path, width]) => {
      const unicode = sign.charCodeAt(0);
      const name = `uni${unicode.toString(16).toUpperCase()}`;
      return new Glyph({ name, unicode, path, advanceWidth: fixedWidth ?? width });
    });
}

/** The points that a path's curves pass through, for each of its contours. */
function contoursOf({ commands }: Path): Point[][] {
  const contours: Point[][] = [];
  for (const command of commands) {
    if (command.type === "M") contours.push([]);
    if (command.type !== "Z") contours.at(-1)?.push([command.x, command.y]);
  }
  return contours;
}

/**
 * The source fonts slash their zero, which a musician reads as the half-diminished sign. This keeps
 * its outline, and in place of the two counters draws one: the outline again, smaller and reversed.
 */
export function plainZero(slashed: Path, italicAngle: number): Path {
  const slant = Math.tan((-italicAngle * Math.PI) / 180);
  const [outside = [], ...counters] = contoursOf(slashed);
  const spanOf = (points: Point[], along: (point: Point) => number): [number, number] => {
    const [low, high] = [Math.min(...points.map(along)), Math.max(...points.map(along))];
    return [(low + high) / 2, high - low];
  };
  const shrinker = (along: (point: Point) => number): ((point: Point) => number) => {
    const [middle, outer] = spanOf(outside, along);
    const [, inner] = spanOf(counters.flat(), along);
    return (point) => middle + ((along(point) - middle) * inner) / outer;
  };
  const [shrinkAcross, shrinkUp] = [shrinker(([x, y]) => x - slant * y), shrinker(([, y]) => y)];
  const inside = (point: Point): Point => [
    Math.round(shrinkAcross(point) + slant * shrinkUp(point)),
    Math.round(shrinkUp(point)),
  ];

  const path = new Path();
  const end = slashed.commands.findIndex(({ type }) => type === "Z");
  const commands = slashed.commands.slice(0, end);
  path.extend([...commands, { type: "Z" }]);
  path.moveTo(...inside(outside.at(-1) as Point));
  for (let index = commands.length - 1; index > 0; index--) {
    const command = commands[index];
    const to = inside(outside[index - 1] as Point);
    if (command?.type === "Q") path.quadTo(...inside([command.x1, command.y1]), ...to);
    else path.lineTo(...to);
  }
  path.close();
  return path;
}
