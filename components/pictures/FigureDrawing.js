import { memo } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { computeFigureOutline } from '../../utils/catalog/figureOutline';

const LINE_WIDTH_PT = 1;
const DOT_DIAMETER_PT = 2.5;

/** Number of `starsByMagnitude` drawn as a Dot. Orion and the Big Dipper have 7 main stars. */
const MAX_DOT_COUNT = 7;

/** Returns the style of a `width` × `height` view centered on `{ x, y }` × `radiusPt`. */
function createCenteredStyle({ x, y }, { width, height }, radiusPt) {
  return {
    position: 'absolute',
    left: radiusPt * (1 + x) - width / 2,
    top: radiusPt * (1 + y) - height / 2,
    width,
    height,
    borderRadius: height / 2,
  };
}

function Segment({ start, end, radiusPt, color }) {
  const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const lengthPt = radiusPt * Math.hypot(end.x - start.x, end.y - start.y);
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const style = createCenteredStyle(midpoint, { width: lengthPt, height: LINE_WIDTH_PT }, radiusPt);
  const transform = [{ rotate: `${angleRad.toFixed(3)}rad` }];
  return <View style={{ ...style, backgroundColor: color, transform }} />;
}

function Dot({ star, radiusPt, color }) {
  const size = { width: DOT_DIAMETER_PT, height: DOT_DIAMETER_PT };
  return <View style={{ ...createCenteredStyle(star, size, radiusPt), backgroundColor: color }} />;
}

/**
 * The lines and brightest stars of `figure` within a circle of `diameterPt`. It uses plain views,
 * because a Skia canvas in each list row would allocate a GPU surface for each.
 */
export const FigureDrawing = memo(function FigureDrawing({ figure, diameterPt, tone }) {
  const palette = usePalette();
  const { stars, segments } = computeFigureOutline(figure);
  const starsByMagnitude = [...stars].sort((first, second) => first.mag - second.mag);
  const radiusPt = diameterPt / 2;
  return (
    <View style={{ width: diameterPt, height: diameterPt }}>
      {segments.map((segment, index) => (
        <Segment key={index} {...segment} radiusPt={radiusPt} color={palette[tone]} />
      ))}
      {starsByMagnitude.slice(0, MAX_DOT_COUNT).map((star, index) => (
        <Dot key={index} star={star} radiusPt={radiusPt} color={palette.primary} />
      ))}
    </View>
  );
});
