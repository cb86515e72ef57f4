import Crosshair from 'lucide-react-native/icons/crosshair';
import { StyleSheet, View } from 'react-native';
import { sizes, space, tones } from '../../theme/index.js';
import { Button } from '../Button.jsx';
import { openingOf } from './camera.js';

const SIGHT_SIZE = 36;
const ONE_ROW_WIDTH = 600;

/** Cross-hairs and a button that acts on them, for whoever cannot tap an exact spot. */
export function CentreAction({ label, size, padding, onPress }) {
  const { x, y, width } = openingOf(size, padding);
  const { right = 0, bottom = 0, left = 0 } = padding;

  return (
    <>
      <View aria-hidden style={[styles.sight, { left: x, top: y }]}>
        <Crosshair size={SIGHT_SIZE} color={tones.dark.accent} strokeWidth={1.5} />
      </View>
      <View
        style={[styles.foot, width < ONE_ROW_WIDTH && styles.aboveScale, { right, bottom, left }]}
      >
        <Button kind="strong" icon={Crosshair} label={label} onPress={onPress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sight: { position: 'absolute', margin: -SIGHT_SIZE / 2, pointerEvents: 'none' },
  foot: { position: 'absolute', alignItems: 'center', margin: space.md, pointerEvents: 'box-none' },
  aboveScale: { margin: sizes.touch + space.xl },
});
