import { listShapes, MAP_COLORS, TILE_SIZE_PIXELS, TILESET, type Viewport } from '@cornerpost/map-tiles';
import L from 'leaflet';

function drawShapes(context: CanvasRenderingContext2D, viewport: Viewport): void {
  context.fillStyle = MAP_COLORS.water;
  context.fillRect(0, 0, viewport.width, viewport.height);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  for (const { origin, scale, pathData, color, lineWidth } of listShapes(TILESET, viewport)) {
    context.save();
    context.translate(origin.x, origin.y);
    context.scale(scale, scale);
    if (lineWidth) {
      context.strokeStyle = color;
      context.lineWidth = lineWidth / scale;
      context.stroke(new Path2D(pathData));
    } else {
      context.fillStyle = color;
      context.fill(new Path2D(pathData));
    }
    context.restore();
  }
}

/** Draws the bundled vector tiles on canvases. */
export class ShapeLayer extends L.GridLayer {
  protected override createTile({ x, y, z: zoom }: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const pixelRatio = Math.ceil(window.devicePixelRatio);
    canvas.width = TILE_SIZE_PIXELS * pixelRatio;
    canvas.height = TILE_SIZE_PIXELS * pixelRatio;
    const context = canvas.getContext('2d');
    if (context) {
      const center = { x: (x + 0.5) / 2 ** zoom, y: (y + 0.5) / 2 ** zoom };
      context.scale(pixelRatio, pixelRatio);
      drawShapes(context, { ...center, zoom, width: TILE_SIZE_PIXELS, height: TILE_SIZE_PIXELS });
    }
    return canvas;
  }
}
