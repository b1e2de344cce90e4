import { listShapes, TILESET, type Viewport } from '@cornerpost/map-tiles';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface MapShapesProps {
  viewport: Viewport;
  /** SVG elements to draw over the tiles. */
  children: ReactNode;
}

export function MapShapes({ viewport, children }: MapShapesProps): ReactElement {
  const shapes = useMemo(() => listShapes(TILESET, viewport), [viewport]);
  return (
    <Svg width={viewport.width} height={viewport.height}>
      {shapes.map(({ key, pathData, origin, scale, color, lineWidth }) => (
        <Path
          key={key}
          d={pathData}
          transform={`matrix(${scale} 0 0 ${scale} ${origin.x} ${origin.y})`}
          fill={lineWidth ? 'none' : color}
          stroke={lineWidth ? color : 'none'}
          strokeWidth={lineWidth && lineWidth / scale}
          strokeLinecap="round"
          strokeLinejoin="bevel"
        />
      ))}
      {children}
    </Svg>
  );
}
