import { toPoint } from '@lanterne/shared/geo';
import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { colors } from '../../../theme/index.js';
import { toCoordinate } from './regions.js';

/** Cuts a line where it crosses the antimeridian, so that no map joins it the long way round. */
function splitAtAntimeridian(coordinates) {
  const runs = [[]];
  coordinates.forEach((to, index) => {
    const from = coordinates[index - 1];
    if (from && Math.abs(to.longitude - from.longitude) > 180) {
      const edge = 180 * Math.sign(from.longitude);
      const share = (edge - from.longitude) / (to.longitude + 2 * edge - from.longitude || 1);
      const latitude = from.latitude + share * (to.latitude - from.latitude);
      runs.at(-1).push({ latitude, longitude: edge });
      runs.push([{ latitude, longitude: -edge }]);
    }
    runs.at(-1).push(to);
  });
  return runs;
}

/** Android measures dashes in the screen's own pixels. */
const toDashLength = points => (Platform.OS === 'android' ? points * PixelRatio.get() : points);

/** An area's outline is a line of its own, since only lines can be dashed on both platforms. */
const Shape = memo(function Shape({ points, color, width, dash, fill, zIndex }) {
  const coordinates = points.map(point => toCoordinate(toPoint(point)));
  const outline = fill ? [...coordinates, coordinates[0]] : coordinates;

  return (
    <>
      {fill && (
        <Polygon
          coordinates={coordinates}
          fillColor={fill}
          strokeColor={colors.clear}
          tappable={false}
          zIndex={zIndex}
        />
      )}
      {splitAtAntimeridian(outline).map((run, index) => (
        <Polyline
          key={index}
          coordinates={run}
          strokeColor={color}
          strokeWidth={width}
          lineDashPattern={dash?.map(toDashLength)}
          // Android turns the dashes of a line with round caps into dots.
          lineCap={dash ? 'butt' : 'round'}
          lineJoin="round"
          tappable={false}
          zIndex={zIndex}
        />
      ))}
    </>
  );
});

export function ShapeLayer({ shapes }) {
  return shapes.map(({ key, ...shape }, index) => <Shape key={key} {...shape} zIndex={index} />);
}
