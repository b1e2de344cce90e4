import {
  getWorldSizePixels,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_SIZE_PIXELS,
  type Camera,
  type Position,
} from '@cornerpost/map-tiles';

/**
 * The camera on the UI thread. It holds `resolution`, in world units per pixel, instead of a zoom: interpolating these
 * three fields linearly keeps the focal point of a zoom still.
 */
export type LiveCamera = Record<'x' | 'y' | 'resolution', number>;

const MIN_RESOLUTION = 1 / getWorldSizePixels(MAX_ZOOM);
const MAX_RESOLUTION = 1 / getWorldSizePixels(MIN_ZOOM);

export function toLiveCamera({ x, y, zoom }: Camera): LiveCamera {
  return { x, y, resolution: 1 / getWorldSizePixels(zoom) };
}

export function toCamera({ x, y, resolution }: LiveCamera): Camera {
  return { x, y, zoom: -Math.log2(resolution * TILE_SIZE_PIXELS) };
}

/** Moves the map by `offset` pixels. The camera stays within the world. */
export function panCamera({ x, y, resolution }: LiveCamera, offset: Position): LiveCamera {
  'worklet';
  return {
    x: Math.min(1, Math.max(0, x - offset.x * resolution)),
    y: Math.min(1, Math.max(0, y - offset.y * resolution)),
    resolution,
  };
}

/** Magnifies the map by `scale` about the point that is `focalOffset` pixels from the centre of the viewport. */
export function zoomCamera(camera: LiveCamera, scale: number, focalOffset: Position): LiveCamera {
  'worklet';
  const resolution = Math.min(MAX_RESOLUTION, Math.max(MIN_RESOLUTION, camera.resolution / scale));
  return {
    x: camera.x + focalOffset.x * (camera.resolution - resolution),
    y: camera.y + focalOffset.y * (camera.resolution - resolution),
    resolution,
  };
}

/** Returns the transform that makes a frame drawn for `drawn` look as it does from `live`. */
export function getFrameTransform(
  drawn: LiveCamera,
  live: LiveCamera,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  return [
    { translateX: (drawn.x - live.x) / live.resolution },
    { translateY: (drawn.y - live.y) / live.resolution },
    { scale: drawn.resolution / live.resolution },
  ];
}
