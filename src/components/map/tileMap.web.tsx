import type { TileMap } from './map.types';

/** react-native-maps has no browser build, so the grid always draws. */
export const tileMap: TileMap = { isAvailable: () => false, Renderer: () => null };
