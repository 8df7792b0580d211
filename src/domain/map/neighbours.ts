import type { Pixel } from './map.types';

const SQUARE_PX = 48;
const squareOf = (px: number) => Math.floor(px / SQUARE_PX);
/** Squares that share a key cost a comparison and do no harm. */
const keyOf = (column: number, row: number) => column * 4096 + row;

/** Files things by their square of the screen, so that hundreds need not each be held against all others. */
export class Neighbours<T extends Pixel> {
  private readonly squares = new Map<number, T[]>();

  constructor(things: T[] = []) {
    for (const thing of things) this.add(thing);
  }

  private squareAt({ x, y }: Pixel) {
    const key = keyOf(squareOf(x), squareOf(y));
    const square = this.squares.get(key) ?? [];
    if (square.length === 0) this.squares.set(key, square);
    return square;
  }

  add(thing: T) {
    this.squareAt(thing).push(thing);
  }

  move(thing: T, { x, y }: Pixel) {
    const square = this.squareAt(thing);
    square.splice(square.indexOf(thing), 1);
    this.add(Object.assign(thing, { x, y }));
  }

  /** Those less than `acrossPx` to the side of the spot, and less than `downPx` above or below it. */
  around({ x, y }: Pixel, acrossPx: number, downPx = acrossPx): T[] {
    const left = x - acrossPx;
    const right = x + acrossPx;
    const top = y - downPx;
    const bottom = y + downPx;
    const found: T[] = [];
    const collect = (thing: T) => {
      if (thing.x > left && thing.x < right && thing.y > top && thing.y < bottom) found.push(thing);
    };
    for (let column = squareOf(left); column * SQUARE_PX < right; column++)
      for (let row = squareOf(top); row * SQUARE_PX < bottom; row++)
        this.squares.get(keyOf(column, row))?.forEach(collect);
    return found;
  }
}

export const squaredGap = (a: Pixel, b: Pixel) =>
  (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);

export const isNear = (a: Pixel, b: Pixel, gapPx: number) => squaredGap(a, b) < gapPx * gapPx;
