import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { sizes } from '../../theme/index.js';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';

/** A table cell's words, over a grey `detail`. Each is cut short after so many `lines`. */
export function Cell({ text, detail, color, isStrong, lines = 1, onPress }) {
  const Box = onPress ? Tappable : View;
  return (
    <Box onPress={onPress} style={styles.cell}>
      <Text
        variant={isStrong && text ? 'smallStrong' : 'small'}
        color={text ? color : 'muted'}
        numberOfLines={lines}
      >
        {text || t('common.none')}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" color="muted" numberOfLines={lines}>
          {detail}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: sizes.touch, justifyContent: 'center' },
});
