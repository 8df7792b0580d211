import type { LatLon } from '@/domain/geo';

/** Each resolves to words for the user where the platform has no screen of its own to show. */
export type SystemScreens = {
  openSettings(page: 'app' | 'location'): Promise<string | null>;
  shareText(text: string): Promise<string | null>;
  /** Hands over the position alone: a subject could give a nest away. */
  openInMaps(point: LatLon): Promise<string | null>;
  /** What else to try when the database will not open. */
  openFailureHint: string;
};
