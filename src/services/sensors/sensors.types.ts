import type { CompassAccuracy, Fix } from '@/domain/bearing/bearing.types';
import type { Vector } from '@/domain/bearing/disturbance';

export type Stop = () => void;
export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'off';

export type Heading = {
  magneticDeg: number;
  /** True minus magnetic heading, where the device knows both. */
  declinationDeg: number | null;
  accuracy: CompassAccuracy;
};

export type LocationDevice = {
  /** The heading needs the location permission, and its declination a fresh fix. */
  headingNeedsLocation: boolean;
  access(mayAsk: boolean): Promise<LocationAccess>;
  lastKnown(): Promise<Fix | null>;
  /** `onEnd` reports that the stream has died. */
  watchPosition(onFix: (fix: Fix) => void, onEnd: () => void): Promise<Stop>;
  watchHeading(onHeading: (heading: Heading) => void, onEnd: () => void): Promise<Stop>;
};

export type WatchMotion = (
  onGravity: (gravity: Vector) => void,
  onFieldUt: (field: Vector) => void,
) => Stop;
