import { useState } from 'react';

import type { LatLon } from '@/domain/geo';
import { fitted, isInView, keptClear } from '@/domain/map/camera';
import type { Camera, Framing, Size, Viewport } from '@/domain/map/map.types';

/** The camera fits the points whenever the key changes, and is the user's in between. */
export type Frame = Framing & {
  key: string;
  /** It also follows the points and the map's size, until the user moves it. */
  keepsFitting?: boolean;
  /** It shifts so that no point lies under the map's buttons. */
  clearsButtons?: boolean;
};

/** More than a callout takes from the map's height. */
const JUST_OUT_OF_VIEW_PX = 100;

function viewOf({ points, zoom, clearsButtons }: Frame, size: Size): Viewport {
  const camera = fitted(points, size);
  const view = { ...camera, zoom: zoom ?? camera.zoom, ...size };
  return clearsButtons ? points.reduce(keptClear, view) : view;
}

/** The view is null until there is a size and a frame. */
export function useCamera(frame: Frame | null, selected: LatLon | undefined) {
  const [size, setSize] = useState<Size | null>(null);
  const [held, setHeld] = useState<{ key: string; camera: Camera } | null>(null);

  const isHeld = held !== null && (!frame || held.key === frame.key);
  const view = size && (isHeld ? { ...held.camera, ...size } : frame && viewOf(frame, size));
  if (view && frame && !frame.keepsFitting && !isHeld) setHeld({ key: frame.key, camera: view });

  function move(change: (from: Viewport) => Camera) {
    const key = frame?.key ?? held?.key;
    if (!view || !size || key === undefined) return;
    // From the latest camera, since a drag can report twice between two renders.
    setHeld((last) => ({
      key,
      camera: change(last?.key === key ? { ...last.camera, ...size } : view),
    }));
  }

  // Neither the buttons nor the callout, which shrinks the map, may hide what was just selected.
  const occasion = JSON.stringify([selected?.lat, selected?.lon, size]);
  const [lastOccasion, setLastOccasion] = useState(occasion);
  if (occasion !== lastOccasion) {
    setLastOccasion(occasion);
    if (isHeld && view && selected && isInView(view, selected, JUST_OUT_OF_VIEW_PX))
      move((from) => keptClear(from, selected));
  }

  function resize(box: Size) {
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    // A hidden page reports no size.
    if (width && height && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return { view, move, resize };
}
