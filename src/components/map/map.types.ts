import type { LatLon } from '@/domain/geo';
import type { Camera, MapMarker, MapShapes, Viewport } from '@/domain/map/map.types';

export type RendererProps = Required<MapShapes> & {
  view: Viewport;
  isInteractive: boolean;
  /** The marker that can be dragged; its moves are picks too. */
  draggableId?: string;
  onMove(change: (view: Viewport) => Camera): void;
  onGesture(isActive: boolean): void;
  onPick?(point: LatLon): void;
  onMarkerPress?(marker: MapMarker): void;
};

export type TileMapProps = RendererProps & { onGiveUp(): void };

export type TileMap = {
  isAvailable(): boolean;
  Renderer(props: TileMapProps): React.ReactNode;
};
