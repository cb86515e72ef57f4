import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { TextField } from '../../../../components/form/TextField.jsx';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { Group } from '../Group.jsx';
import { STANDARD_TEMPLATE, tagsOf } from './smsTemplate.js';

export function TemplateField({ event, value, onChange, ...field }) {
  const selection = useRef(null);

  function insert(tag) {
    const { start, end } = selection.current ?? { start: value.length, end: value.length };
    const upToTag = `${value.slice(0, start)}{${tag}}`;
    selection.current = { start: upToTag.length, end: upToTag.length };
    onChange(upToTag + value.slice(end));
  }

  return (
    <>
      <TextField
        {...field}
        multiline
        label={t('setup.sms.template')}
        value={value}
        onChange={onChange}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
        inputStyle={styles.input}
      />
      <Group label={t('setup.sms.tagsTitle')} text={t('setup.sms.tagsText')}>
        <ButtonRow>
          {tagsOf(event).map(tag => (
            <Button
              key={tag}
              icon={Plus}
              label={t(`setup.sms.tags.${tag}`)}
              onPress={() => insert(tag)}
              style={styles.tag}
            />
          ))}
          {value !== STANDARD_TEMPLATE && (
            <Button
              kind="plain"
              icon={RotateCcw}
              label={t('setup.sms.restore')}
              onPress={() => onChange(STANDARD_TEMPLATE)}
              style={styles.tag}
            />
          )}
        </ButtonRow>
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 264, lineHeight: 24 },
  tag: { paddingHorizontal: space.md, gap: space.xs },
});
