import type { Exam } from '../../data/types';

export type ChartPoint = { index: number; composite: number };

/**
 * The points to draw in a chart that is `columns` wide. With more tests than columns, each column keeps its
 * lowest and highest, so no peak is lost and drawing stays bounded.
 */
export function thinned(points: readonly ChartPoint[], columns: number): ChartPoint[] {
  const perColumn = Math.ceil(points.length / columns);
  const kept = new Set([points[0], points.at(-1)]);
  for (let start = 0; start < points.length; start += perColumn) {
    const column = points.slice(start, start + perColumn);
    kept.add(column.reduce((low, point) => (point.composite < low.composite ? point : low)));
    kept.add(column.reduce((high, point) => (point.composite >= high.composite ? point : high)));
  }
  return points.filter((point) => kept.has(point));
}

/** The lowest and highest composite on the chart: every point and every cutoff fits between. */
export function shownRange({ cutoffs }: Exam, points: readonly ChartPoint[]): [number, number] {
  const composites = points.map(({ composite }) => composite);
  return [Math.min(cutoffs.s2, ...composites), Math.max(cutoffs.s5, ...composites)];
}

/** Moves rising positions on by as little as leaves `gap` between neighbors. */
export function keptApart(positions: readonly number[], gap: number): number[] {
  let last = -Infinity;
  return positions.map((position) => (last = Math.max(position, last + gap)));
}
