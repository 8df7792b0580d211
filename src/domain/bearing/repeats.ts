import { courseBetween, wrap180, type Ray } from '../geo';

/** From one spot, and in what their ± cannot tell from one direction. A ray repeats itself. */
const isRepeat = (a: Ray, b: Ray) =>
  Math.abs(wrap180(a.azimuthDeg - b.azimuthDeg)) <=
    Math.hypot(a.azimuthErrorDeg, b.azimuthErrorDeg) &&
  courseBetween(a.observer, b.observer).distanceM <= a.observerAccuracyM + b.observerAccuracyM;

/** Widens one of these ± so that, all widened alike, they together weigh as much as the best. */
function widened(error: number, errors: number[]) {
  const best = Math.min(...errors);
  return error * Math.hypot(...errors.map((other) => (other === best ? 1 : best / other)));
}

/**
 * A compass errs alike each time that it points one way from one spot, and so does the eye that
 * judges the distance. The fit takes errors as independent, so repeats must share one weight.
 */
export const withRepeatsAsOne = (rays: Ray[]): Ray[] =>
  rays.map((ray) => {
    const repeats = rays.filter((other) => isRepeat(ray, other));
    const azimuthErrors = repeats.map((other) => other.azimuthErrorDeg);
    const distanceErrors = repeats.flatMap((other) => other.distanceErrorM ?? []);
    return {
      ...ray,
      azimuthErrorDeg: widened(ray.azimuthErrorDeg, azimuthErrors),
      distanceErrorM: ray.distanceErrorM && widened(ray.distanceErrorM, distanceErrors),
    };
  });
