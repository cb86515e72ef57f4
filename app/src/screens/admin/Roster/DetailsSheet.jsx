import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { FormField } from '../../../components/form/FormField.jsx';
import { SegmentedField } from '../../../components/form/Segmented.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

/** The form that adds or edits a participant. `notice` stays in sight, above the button. */
export function DetailsSheet({ form, event, submitLabel, notice, ...sheet }) {
  const age = event.ageOfMajority;
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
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

  const footer = (
    <>
      {notice}
      {!hasFieldErrors && <Notice text={form.problem} />}
      <Button
        isLarge
        kind="action"
        label={submitLabel}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet {...sheet} hasChanges={form.hasChanges} footer={footer}>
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
      <FormField {...textField('phone')} inputMode="tel" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
