import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/Logo.jsx';
import { Text } from '../../components/Text.jsx';
import { t } from '../../i18n/index.js';
import { space } from '../../theme/index.js';

// Below this height the mark moves beside the name, so that the whole form stays in sight.
const TALL_WINDOW = 780;

export function Brand({ tagline, style }) {
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  return (
    <View style={[styles.brand, style]}>
      <View style={[styles.brand, !isTall && styles.beside]}>
        <Logo size={isTall ? 72 : 44} />
        <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.name}>
          {t('common.appName')}
        </Text>
      </View>
      <Text color="muted">{tagline}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { textTransform: 'uppercase' },
});
