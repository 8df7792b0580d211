import { courseBetween, locateTarget, projectTarget } from '@/domain/geo';

const O = { lat: 46.9, lon: 7.4 };
const at = (e, n) => projectTarget(projectTarget(O, 90, e), 0, n);

test("Lenth's example", () => {
  const rays = [
    [9, 3.2, 234],
    [9.4, 5.5, 215],
    [9.95, 9.05, 196],
    [8.7, 8.7, 193],
    [8.07, 9.7, 188],
    [5.6, 9, 250],
    [4.4, 8.9, 160],
    [1.85, 5.25, 118],
  ].map(([e, n, azimuthDeg]) => ({
    observer: at(100 * e, 100 * n),
    observerAccuracyM: 5,
    azimuthDeg,
    azimuthErrorDeg: 5,
  }));
  const { target, outliers } = locateTarget(rays);
  expect(outliers).toEqual([5]);
  expect(courseBetween(target, at(722, 198)).distanceM).toBeLessThan(5);
});
