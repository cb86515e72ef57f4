import { View } from 'react-native';
import { tabular } from '../theme/index.js';
import { Text } from './Text.jsx';

/** A heavy numeral under a small grey label. */
export function Figure({ label, value, variant = 'figure', color, style }) {
  return (
    <View accessible style={style}>
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={tabular}
      >
        {value}
      </Text>
    </View>
  );
}
