// The app's mark, a tandem under its wing, on a 100 × 100 grid. The icons are drawn from it too.

const CELL_ANGLES = [-66, -39.6, -13.2, 13.2, 39.6, 66];
const SEAM = 1.1;

/** A point on an arch of the wing, `degrees` from its top. */
function on([width, height]: readonly [number, number], degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  const [x, y] = [50 + width * Math.sin(radians), 53 - height * Math.cos(radians)];
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const UPPER = [49, 45] as const;
const LOWER = [41, 27] as const;

function cell(from: number, to: number) {
  const upper = `M${on(UPPER, from)}A${UPPER.join(' ')} 0 0 1 ${on(UPPER, to)}`;
  return `${upper}L${on(LOWER, to)}A${LOWER.join(' ')} 0 0 0 ${on(LOWER, from)}Z`;
}

/** A seated figure for a thick round stroke: a dot for the head, then back and legs. */
const seated = (x: number, y: number) => `M${x} ${y}h0.01M${x + 0.6} ${y + 7}l1.6 6.5 8 1.5`;

export const mark = {
  wing: CELL_ANGLES.slice(1)
    .map((to, index) => cell((CELL_ANGLES[index] ?? 0) + SEAM, to - SEAM))
    .join(''),
  lines: [-62, -22, 22, 62].map((angle) => `M${on([39, 23], angle)}L50 69`).join(''),
  lineWidth: 1.6,
  crew: seated(44, 74) + seated(54.8, 76),
  crewWidth: 5.6,
};
