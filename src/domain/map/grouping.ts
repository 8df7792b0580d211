import type { Pixel } from './map.types';
import { isNear, Neighbours } from './neighbours';

export type PointGroup<T> = Pixel & { first: T; members: T[] };

/** Each point joins a group within `gapPx` or starts one. No two groups are closer than that. */
export function groupWithin<T>(
  points: T[],
  pixelOf: (point: T) => Pixel,
  gapPx: number,
): PointGroup<T>[] {
  const groups: (PointGroup<T> & { sum: Pixel })[] = [];
  const neighbours = new Neighbours(groups);
  const groupNear = (pixel: Pixel, except?: Pixel) =>
    neighbours
      .around(pixel, gapPx)
      .find((group) => group !== except && isNear(group, pixel, gapPx));

  function startGroup({ x, y }: Pixel, first: T) {
    const group = { x, y, first, members: [] as T[], sum: { x: 0, y: 0 } };
    groups.push(group);
    neighbours.add(group);
    return group;
  }

  for (const point of points) {
    const pixel = pixelOf(point);
    const { members, sum } = groupNear(pixel) ?? startGroup(pixel, point);
    members.push(point);
    sum.x += pixel.x;
    sum.y += pixel.y;
  }

  // From its first member to the middle of all, where their lines end, if there is room.
  for (const group of groups.filter(({ members }) => members.length > 1)) {
    const middle = { x: group.sum.x / group.members.length, y: group.sum.y / group.members.length };
    if (!groupNear(middle, group)) neighbours.move(group, middle);
  }
  return groups;
}
