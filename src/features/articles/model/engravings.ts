import type { Category } from '../../../shared/model/categories';

/** The plate on which a lead story's picture is drawn. */
export const PLATE = { width: 360, height: 120 };

type Point = [x: number, y: number];

/** Fine lines, one bold line among them, and a dot that marks the spot. Lines are SVG path data. */
export interface Engraving {
  fine: string;
  bold: string;
  spot: Point;
}

const { PI, sin, cos, tan, asin, exp, min } = Math;

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
const line = (points: Point[]): string => `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
const curve = (steps: number, at: (share: number) => Point): string =>
  line(times(steps + 1, (step) => at(step / steps)));
const hatching = (count: number, make: (index: number) => string): string => times(count, make).join('');
const peak = (x: number, centre: number, width: number): number => exp(-(((x - centre) / width) ** 2));

/** The top of a globe. */
function globe(turn: number): Engraving {
  const on = (longitude: number, latitude: number): Point => [
    180 + 215 * cos(latitude) * sin(longitude),
    232 - 215 * (sin(latitude) * cos(0.3) - cos(latitude) * cos(longitude) * sin(0.3)),
  ];
  const meridians = hatching(30, (at) =>
    curve(12, (share) => on(((at + turn) / 30 - 0.5) * PI * 1.1, 0.3 + share * 1.27)),
  );
  const parallel = (latitude: number): string => {
    const inSight = PI + 2 * asin(min(1, tan(latitude) * tan(0.3)));
    return curve(40, (share) => on((share - 0.5) * inSight, latitude));
  };
  const parallels = hatching(12, (at) => parallel(0.4 + at * 0.1));
  const horizon = curve(40, (share) => [180 + 215 * cos(PI * share), 232 - 215 * sin(PI * share)]);
  return { fine: meridians + parallels + horizon, bold: parallel(1), spot: on(2 * turn - 1, 1) };
}

function orbits(turn: number): Engraving {
  const on = (radius: number, angle: number): Point => [
    150 + radius * cos(angle) + 0.1 * radius * sin(angle),
    62 + 0.34 * radius * sin(angle) - 0.16 * radius * cos(angle),
  ];
  const orbit = (radius: number): string => curve(60, (share) => on(radius, 2 * PI * share));
  return { fine: hatching(22, (at) => orbit(8 + at ** 1.5 * 3.4)), bold: orbit(118), spot: on(118, turn * 1.6 - 0.4) };
}

function chart(turn: number): Engraving {
  const at = (x: number): Point => [x, 56 + 14 * sin(x / 19 + turn * 6) + 5 * sin(x / 8 + turn * 9)];
  return {
    fine: hatching(73, (step) => line([at(step * 5), [step * 5, 120]])),
    bold: curve(72, (share) => at(share * 360)),
    spot: at(290),
  };
}

function pulse(turn: number): Engraving {
  const beat = 140 + turn * 80;
  const at = (x: number): Point => [
    x,
    70 - 42 * peak(x, beat, 6) + 24 * peak(x, beat + 14, 6) - 10 * peak(x, beat + 48, 12) - 6 * peak(x, beat - 36, 10),
  ];
  const grid = hatching(31, (step) => `M${step * 12} 0V120M0 ${step * 12}H360`);
  return { fine: grid, bold: curve(240, (share) => at(share * 360)), spot: at(beat) };
}

function runningTrack(turn: number): Engraving {
  const lane = (radius: number): string => `M0 ${130 - radius}H190a${radius} ${radius} 0 0 1 ${radius} ${radius}`;
  return {
    fine: hatching(20, (at) => lane(20 + at * 10)),
    bold: lane(90),
    spot: [190 + 90 * sin(turn), 130 - 90 * cos(turn)],
  };
}

function circuit(turn: number): Engraving {
  const bendX = (row: number): number => 70 + turn * 60 + row * 4;
  const trace = (row: number): string => `M0 ${row * 9}H${bendX(row)}l45 -45H360`;
  return { fine: hatching(19, trace), bold: `M0 90H${bendX(10)}l45 -45H290`, spot: [290, 45] };
}

function ribbon(turn: number): Engraving {
  const on = (strand: number, x: number): Point => [
    x,
    60 + 44 * sin(x / 52 + turn * 6 + strand / 9) * cos(x / 140 + strand / 7),
  ];
  const strand = (at: number): string => curve(60, (share) => on(at, share * 360));
  return { fine: hatching(22, strand), bold: strand(0), spot: on(0, 280) };
}

const DRAWINGS: Record<Category, (turn: number) => Engraving> = {
  general: globe,
  science: orbits,
  business: chart,
  health: pulse,
  sports: runningTrack,
  technology: circuit,
  entertainment: ribbon,
};

/** Stories come without photographs, so each gets its category's drawing, varied by its id. */
export function engravingOf(category: Category, storyId: string): Engraving {
  const turn = [...storyId].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 997, 0) / 997;
  return DRAWINGS[category](turn);
}
