import type { Pixel } from './map.types';

export type PointGroup<T> = Pixel & { first: T; members: T[] };

/** The point's own cell comes first, since most points find their group there. */
const NEARBY = [0, -1, 1];
/** Cells that share a key cost a comparison and do no harm. */
const cellKey = (column: number, row: number) => column * 4096 + row;

/** Each point joins a group within `gapPx` or starts one. No two groups are closer than that. */
export function groupWithin<T>(
  points: T[],
  pixelOf: (point: T) => Pixel,
  gapPx: number,
): PointGroup<T>[] {
  const groups: (PointGroup<T> & { sum: Pixel })[] = [];
  const cells = new Map<number, typeof groups>();
  const isNear = (a: Pixel, b: Pixel) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < gapPx ** 2;

  function groupAt(pixel: Pixel, first: T) {
    const column = Math.floor(pixel.x / gapPx);
    const row = Math.floor(pixel.y / gapPx);
    for (const across of NEARBY)
      for (const down of NEARBY)
        for (const group of cells.get(cellKey(column + across, row + down)) ?? [])
          if (isNear(group, pixel)) return group;
    const group = { ...pixel, first, members: [] as T[], sum: { x: 0, y: 0 } };
    groups.push(group);
    cells.set(cellKey(column, row), [...(cells.get(cellKey(column, row)) ?? []), group]);
    return group;
  }

  for (const point of points) {
    const pixel = pixelOf(point);
    const { members, sum } = groupAt(pixel, point);
    members.push(point);
    sum.x += pixel.x;
    sum.y += pixel.y;
  }

  // From its first member to the middle of all, where their lines end, if there is room.
  for (const group of groups.filter(({ members }) => members.length > 1)) {
    const middle = { x: group.sum.x / group.members.length, y: group.sum.y / group.members.length };
    if (groups.every((other) => other === group || !isNear(other, middle)))
      Object.assign(group, middle);
  }
  return groups;
}
