import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import { t } from '../../app/src/i18n/index.js';

const SIZE = { width: 390, height: 700 };

/**
 * The `Map` device for screen tests: what a map would draw, as labelled views with no text.
 *
 *   fireEvent.press(screen.getByLabelText('Bib 101'));            // or 'Bib 101, stopped'
 *   fireEvent.press(screen.getByLabelText('Help request, bib 87'));
 *   fireEvent(screen.getByLabelText('Course map'), 'tap', { lat, lon });
 *   fireEvent(screen.getByLabelText('Mill Bridge'), 'drop', { lat, lon });
 *   screen.getByTestId('map-course').props.points;  // or -trail, -link, -draft, -zone-ID, -piece-N
 *   screen.getByLabelText('Course map').props.camera;
 */
export function ListMap({ label, camera, shapes, dots, markers, onPress, onResize }) {
  const measure = useEffectEvent(() => onResize(SIZE));
  useEffect(() => measure(), []);

  return (
    <View aria-label={label} camera={camera} onTap={onPress}>
      {shapes.map(({ key, points }) => (
        <View key={key} testID={`map-${key}`} points={points} />
      ))}
      {dots.map(({ id, lat, lon, bib, color, isOld }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={t('common.bib', { bib })}
          position={{ lat, lon }}
          look={{ color, isOld }}
          onPress={() => onPress({ lat, lon }, id)}
        />
      ))}
      {markers
        .filter(marker => marker.name)
        .map(marker => (
          <Pressable
            key={marker.key}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.name}
            aria-selected={Boolean(marker.look.isSelected)}
            position={{ lat: marker.lat, lon: marker.lon }}
            look={marker.look}
            onPress={marker.onPress ?? (() => onPress({ lat: marker.lat, lon: marker.lon }))}
            onDrop={marker.onDrop}
          />
        ))}
    </View>
  );
}
