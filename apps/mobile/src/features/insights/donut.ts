export const DONUT_RADIUS = 56;
const HOLE_RADIUS = 37;

/** SVG paths round the origin, one for each count, clockwise from the top. */
export function donutSlices(counts: number[]): string[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  let end = 0;
  return counts.map(count => {
    const start = end;
    end += count / total;
    return `M${arc(DONUT_RADIUS, start, end)} L${arc(HOLE_RADIUS, end, start)} Z`;
  });
}

/** The index of the slice whose sector contains (`x`, `y`), measured from the donut's centre. */
export function findSliceIndex(counts: number[], x: number, y: number): number {
  const total = counts.reduce((sum, count) => sum + count, 0);
  const turnFraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  let cumulativeCount = 0;
  return counts.findIndex(count => {
    cumulativeCount += count;
    return turnFraction < cumulativeCount / total;
  });
}

/** "27%". Rounding never turns a part into nothing, or into the whole. */
export function formatShare(count: number, total: number): string {
  const percent = Math.round((100 * count) / total);
  if (percent === 0) return '<1%';
  return percent === 100 && count < total ? '>99%' : `${percent}%`;
}

/** Drawn in two halves, because one SVG arc can't be a full circle. */
function arc(radius: number, from: number, to: number): string {
  const curve = `A${radius} ${radius} 0 0 ${to > from ? 1 : 0}`;
  return [from, (from + to) / 2, to].map(turn => point(radius, turn)).join(` ${curve} `);
}

function point(radius: number, turn: number): string {
  const angle = turn * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}
