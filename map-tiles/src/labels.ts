import type { Coordinates } from '@cornerpost/contracts';
import polyline from '@mapbox/polyline';
import { containsCoordinates } from './bounds';
import { memoizeByReference } from './memoize';
import { LABEL_STYLES, type LabelKind } from './style';
import { LABEL_PRECISION_DIGITS, type LabelGroup, type Tileset } from './tileset';
import { getVisibleBounds, type PixelSize, type Position, projectToScreen, type Viewport } from './viewport';

export interface Label extends Coordinates {
  name: string;
  kind: LabelKind;
  /** Clockwise degrees. */
  angle: number;
}

/** A rectangle on screen; `x` and `y` are its centre. */
export interface Box extends Position, PixelSize {}

/** `width` and `height` are those of the text before rotation. */
export interface PositionedLabel extends Label, Box {}

// Text is not measured: this is a generous mean advance of Inter SemiBold.
const CHARACTER_WIDTH_EM = 0.62;
const LINE_HEIGHT_EM = 1.3;
const LABEL_GAP_PIXELS = 14;
const SQUARE_PIXELS_PER_LABEL = 14_000;
const NUDGE_PIXELS = 12;

export const decodeLabelGroup = memoizeByReference((group: LabelGroup): Label[] =>
  polyline.decode(group.coordinates, LABEL_PRECISION_DIGITS).map(([lat, lon], index) => ({
    name: group.names[index] ?? '',
    kind: group.kind,
    angle: group.angles?.[index] ?? 0,
    lat,
    lon,
  })),
);

function areBoxesOverlapping(a: Box, b: Box, gap: number): boolean {
  return Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap && Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;
}

function getRotatedBox({ x, y, width, height, angle }: PositionedLabel): Box {
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
  return { x, y, width: width * cosine + height * sine, height: width * sine + height * cosine };
}

function listCandidatePositions(label: Label, viewport: Viewport, obstacles: Box[]): PositionedLabel[] {
  const { x, y } = projectToScreen(viewport, label);
  const { fontSize } = LABEL_STYLES[label.kind];
  const width = label.name.length * fontSize * CHARACTER_WIDTH_EM;
  const height = fontSize * LINE_HEIGHT_EM;
  const centered = { ...label, x, y, width, height };
  if (label.kind === 'street') {
    return [centered];
  }
  // A cluster usually covers the centre of its city. The name then goes under it, as a caption.
  const captions = obstacles
    .filter((obstacle) => Math.abs(obstacle.x - x) < NUDGE_PIXELS && Math.abs(obstacle.y - y) < NUDGE_PIXELS)
    .map((pin) => ({ ...centered, x: pin.x, y: pin.y + (pin.height + height) / 2 + 1 }));
  return [centered, { ...centered, y: y + NUDGE_PIXELS }, { ...centered, y: y - NUDGE_PIXELS }, ...captions];
}

function isInsideViewport({ x, y, width, height }: Box, viewport: Viewport): boolean {
  return x >= width / 2 && x <= viewport.width - width / 2 && y >= height / 2 && y <= viewport.height - height / 2;
}

/** Positions the most important labels in view so that they overlap neither each other nor `obstacles`. */
export function layOutLabels(tileset: Tileset, viewport: Viewport, obstacles: Box[]): PositionedLabel[] {
  const bounds = getVisibleBounds(viewport);
  const visibleLabels = tileset.labelGroups
    .filter(({ minZoom }) => minZoom <= viewport.zoom)
    .flatMap((group) => decodeLabelGroup(group).filter((label) => containsCoordinates(bounds, label)));
  const maxLabelCount = (viewport.width * viewport.height) / SQUARE_PIXELS_PER_LABEL;

  const labelByName = new Map<string, PositionedLabel>();
  const labelBoxes: Box[] = [];
  const isFree = (box: Box): boolean =>
    isInsideViewport(box, viewport) &&
    !labelBoxes.some((other) => areBoxesOverlapping(box, other, LABEL_GAP_PIXELS)) &&
    !obstacles.some((obstacle) => areBoxesOverlapping(box, obstacle, 0));

  for (const label of visibleLabels) {
    if (labelByName.size >= maxLabelCount) {
      break;
    }
    if (labelByName.has(label.name)) {
      continue;
    }
    const positionedLabel = listCandidatePositions(label, viewport, obstacles).find((candidate) =>
      isFree(getRotatedBox(candidate)),
    );
    if (positionedLabel) {
      labelByName.set(label.name, positionedLabel);
      labelBoxes.push(getRotatedBox(positionedLabel));
    }
  }
  return [...labelByName.values()];
}
