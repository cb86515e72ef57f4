import { StyleSheet, View } from 'react-native';
import { corners, space } from '../theme/index.js';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';
import { useTone } from './Tone.jsx';

/**
 * A grey row, led by an icon or a `bar` of the given colour. Children sit at its end, outside
 * the part that `onPress` covers, so they can be buttons. `lines` cuts long text short.
 */
export function Row({ title, detail, icon: Icon, bar, lines, onPress, style, children }) {
  const tone = useTone();
  const Main = onPress ? Tappable : View;

  return (
    <View style={[styles.row, { backgroundColor: tone.panel }, style]}>
      <Main onPress={onPress} style={styles.main}>
        {bar && <View style={[styles.bar, { backgroundColor: bar }]} />}
        {Icon && <Icon size={24} color={tone.accent} />}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={lines}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="small" color="muted" numberOfLines={lines}>
              {detail}
            </Text>
          )}
        </View>
      </Main>
      {Boolean(children) && <View style={styles.end}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: corners.row },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.row,
  },
  bar: { width: 5, alignSelf: 'stretch', borderRadius: corners.round },
  words: { flex: 1 },
  end: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.md },
});
