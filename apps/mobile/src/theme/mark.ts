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

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export const mark = {
  wing: CELL_ANGLES.slice(1)
    .map((to, index) => cell((CELL_ANGLES[index] ?? 0) + SEAM, to - SEAM))
    .join(''),
  lines: [-62, -22, 22, 62].map((angle) => `M${on([39, 23], angle)}L50 74`).join(''),
  lineWidth: 1.6,
  crew: disc(45.5, 81.5, 5.5) + disc(56, 87.5, 5.5),
};
