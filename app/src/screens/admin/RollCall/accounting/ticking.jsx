// The controls that choose whom to account for. `accounting` is from useAccounting.
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Checkbox } from '../../../../components/form/Checkbox.jsx';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { sizes, space } from '../../../../theme/index.js';

export function Tick({ person, accounting: { isUnaccounted, isTicked, tick } }) {
  if (!isUnaccounted(person)) return null;
  return (
    <Checkbox
      isLabelHidden
      label={t('rollCall.select.one', { person: formatPerson(person) })}
      value={isTicked(person)}
      onChange={isOn => tick([person], isOn)}
    />
  );
}

export function TickAll({ accounting: { listed, isTicked, tick }, isLabelHidden }) {
  return (
    <Checkbox
      isLabelHidden={isLabelHidden}
      label={t('rollCall.select.all', { count: listed.length })}
      value={listed.every(isTicked)}
      onChange={isOn => tick(listed, isOn)}
    />
  );
}

export function TickedTools({ accounting: { ticked, untick, setNoting } }) {
  return (
    <View style={styles.tools}>
      <Button kind="plain" label={t('rollCall.select.none')} onPress={() => untick(ticked)} />
      <Button
        kind="action"
        icon={UserCheck}
        label={t('rollCall.account.ticked', { count: ticked.length })}
        onPress={() => setNoting(ticked)}
        style={styles.grow}
      />
    </View>
  );
}

export const tickColumn = accounting => ({
  key: 'tick',
  width: sizes.touch - space.md,
  control: <TickAll isLabelHidden accounting={accounting} />,
  draw: person => <Tick person={person} accounting={accounting} />,
});

export const accountColumn = ({ isUnaccounted, setNoting }) => ({
  key: 'account',
  title: t('rollCall.columns.clear'),
  width: sizes.touch,
  draw: person =>
    isUnaccounted(person) && (
      <Button
        isIconOnly

        icon={UserCheck}
        label={t('rollCall.account.title', { count: 1, name: person.name })}
        onPress={() => setNoting([person])}
      />
    ),
});

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
