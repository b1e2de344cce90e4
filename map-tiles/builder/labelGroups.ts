import polyline from '@mapbox/polyline';
import type { Label } from '../src/labels';
import { LABEL_PRECISION_DIGITS, type LabelGroup } from '../src/tileset';

export interface RankedLabel extends Label {
  minZoom: number;
}

/** Groups `labels`, which are in order of importance, by kind and minZoom. */
export function encodeLabelGroups(labels: RankedLabel[]): LabelGroup[] {
  const groups = new Map(labels.map(({ kind, minZoom }) => [`${kind}/${minZoom}`, { kind, minZoom }]));
  return [...groups.values()]
    .sort((a, b) => a.minZoom - b.minZoom)
    .map(({ kind, minZoom }) => {
      const members = labels.filter((label) => label.kind === kind && label.minZoom === minZoom);
      return {
        kind,
        minZoom,
        names: members.map(({ name }) => name),
        coordinates: polyline.encode(
          members.map(({ lat, lon }) => [lat, lon]),
          LABEL_PRECISION_DIGITS,
        ),
        ...(kind === 'street' && { angles: members.map(({ angle }) => angle) }),
      };
    });
}
