import type { Pixel } from './map.types';

/** It stands where its first member does. */
export type Group<T> = Pixel & { first: T; members: T[] };

/** The point's own cell comes first, since most points find their group there. */
const NEARBY = [0, -1, 1];
/** Cells that share a key cost a comparison and do no harm. */
const cellKey = (column: number, row: number) => column * 4096 + row;

/** Each point joins a group within `gapPx` or starts one, so no two groups are closer than that. */
export function groupWithin<T>(points: T[], pixelOf: (point: T) => Pixel, gapPx: number) {
  const groups: Group<T>[] = [];
  const cells = new Map<number, Group<T>[]>();

  function groupNear(x: number, y: number, column: number, row: number) {
    for (const across of NEARBY)
      for (const down of NEARBY)
        for (const group of cells.get(cellKey(column + across, row + down)) ?? [])
          if ((group.x - x) ** 2 + (group.y - y) ** 2 < gapPx ** 2) return group;
    return undefined;
  }

  for (const point of points) {
    const { x, y } = pixelOf(point);
    const column = Math.floor(x / gapPx);
    const row = Math.floor(y / gapPx);
    const near = groupNear(x, y, column, row);
    if (near) near.members.push(point);
    else {
      const group = { x, y, first: point, members: [point] };
      groups.push(group);
      cells.set(cellKey(column, row), [...(cells.get(cellKey(column, row)) ?? []), group]);
    }
  }
  return groups;
}
