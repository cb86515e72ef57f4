import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { corners, sizes, space } from '../../theme/index.js';
import { Button } from '../Button.jsx';
import { useTone } from '../Tone.jsx';

// A shorter list is quicker to read than to search.
export const SEARCHABLE_FROM = 12;

export function SearchField({ label = t('common.bibOrName'), value, onChange, style, ...props }) {
  const tone = useTone();
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tone.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { backgroundColor: tone.raised, color: tone.text }]}
        {...props}
      />
      <View style={styles.icon}>
        <Search size={sizes.icon} color={tone.muted} />
      </View>
      {value !== '' && (
        <Button
          isIconOnly
          kind="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touch,
    paddingHorizontal: 44,
    fontSize: 16,
    fontWeight: '500',
    borderRadius: corners.round,
  },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
