import { StyleSheet, View } from 'react-native';
import { FormField } from '../../../components/form/FormField.jsx';
import { SegmentedField } from '../../../components/form/Segmented.jsx';
import { SubmitSheet } from '../../../components/form/SubmitSheet.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

/** The form that adds or edits a participant. Children go above its fields. */
export function DetailsSheet({ form, event, ageNotice, children, ...sheet }) {
  const age = event.ageOfMajority;
  const textField = (name, next) => ({
    form,
    name,
    label: t(`roster.fields.${name}`),
    autoCorrect: false,
    autoComplete: 'off',
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => (next ? form.setFocus(next) : form.submit()),
  });

  return (
    <SubmitSheet {...sheet} form={form}>
      {children}
      <View style={styles.pair}>
        <FormField {...textField('bib', 'group')} autoCapitalize="characters" style={styles.half} />
        <FormField {...textField('group', 'name')} style={styles.half} />
      </View>
      <FormField
        {...textField('name', 'phone')}
        autoCapitalize="words"
        hint={t('roster.form.nameHint')}
      />
      <FormField
        form={form}
        name="isMinor"
        as={SegmentedField}
        label={t('roster.form.age')}
        options={[
          { value: false, label: t('roster.form.adult') },
          { value: true, label: t('roster.form.minor', { age }) },
        ]}
      />
      {ageNotice}
      <FormField {...textField('phone')} inputMode="tel" />
    </SubmitSheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
