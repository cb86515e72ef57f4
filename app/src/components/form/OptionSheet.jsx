import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, corners, sizes, space } from '../../theme/index.js';
import { Sheet } from '../Sheet.jsx';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';
import { SEARCHABLE_FROM, SearchField } from './SearchField.jsx';

// The search is kept inside the sheet: on iOS a stacked sheet gets new props a moment late, which
// would move the cursor.
function Options({ title, options, value, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const shown = options.filter(option => option.label.toLowerCase().includes(wanted));

  function choose(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {shown.map(option => (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => choose(option)}
            style={styles.option}
          >
            <Text variant="strong" style={styles.label}>
              {option.label}
            </Text>
            {option.value === value && <Check size={sizes.icon} color={colors.action} />}
          </Tappable>
        ))}
      </View>
      {shown.length === 0 && <Text color="muted">{t('common.noMatch')}</Text>}
    </>
  );
}

/** A sheet that picks one of `options`, each `{ value, label }`, and then closes. */
export function OptionSheet(props) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Options {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.xs },
  option: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corners.row,
    backgroundColor: colors.row,
  },
  label: { flex: 1 },
});
