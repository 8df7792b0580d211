import { useState } from 'react';

import type { LatLon } from '@/domain/geo';
import { fitted, keptClear, showsLineIn } from '@/domain/map/camera';
import type { Camera, Framing, Size, Viewport } from '@/domain/map/map.types';

/**
 * The camera fits the points whenever the key changes, and is the user's in between. With
 * `keepsFitting` it also follows the points and the map's size, until the user moves it.
 */
export type Frame = Framing & { key: string; keepsFitting?: boolean };

/** `selected` is kept in sight when the map shrinks. The view is null until there is a size and a frame. */
export function useCamera(frame: Frame | null, selected: LatLon | undefined) {
  const [size, setSize] = useState<Size | null>(null);
  const [held, setHeld] = useState<{ key: string; camera: Camera } | null>(null);

  const heldCamera = held && (!frame || held.key === frame.key) ? held.camera : null;
  let view: Viewport | null = null;
  if (size && heldCamera) view = { ...heldCamera, ...size };
  else if (size && frame) {
    const camera = fitted(frame.points, size);
    view = { ...camera, zoom: frame.zoom ?? camera.zoom, ...size };
    if (!frame.keepsFitting) setHeld({ key: frame.key, camera: view });
  }

  function move(change: (from: Viewport) => Camera) {
    const key = frame?.key ?? held?.key;
    const shown = view;
    if (!shown || key === undefined) return;
    // From the latest camera, since a drag can report twice between two renders.
    const { width, height } = shown;
    setHeld((last) => ({
      key,
      camera: change({ ...(last?.key === key ? last.camera : shown), width, height }),
    }));
  }

  function resize(next: Size) {
    // A hidden page reports no size.
    if (!next.width || !next.height) return;
    if (next.width === size?.width && next.height === size.height) return;
    setSize(next);
    if (heldCamera && view && selected && showsLineIn(view)(selected, selected))
      move((from) => keptClear({ ...from, ...next }, selected));
  }

  return { view, move, resize };
}
