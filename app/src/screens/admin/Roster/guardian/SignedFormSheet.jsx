import { routes } from '@lanterne/shared/api';
import { GUARDIAN_BASES } from '@lanterne/shared/constants';
import { Checkbox } from '../../../../components/form/Checkbox.jsx';
import { FieldPair } from '../../../../components/form/FieldPair.jsx';
import { FormField } from '../../../../components/form/FormField.jsx';
import { SegmentedField } from '../../../../components/form/Segmented.jsx';
import { SubmitSheet } from '../../../../components/form/SubmitSheet.jsx';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { Notice } from '../../../../components/Notice.jsx';
import { useRecordGuardianConsentMutation } from '../../../../data/consentApi.js';
import { formatDayAndTime, formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';

const BASES = GUARDIAN_BASES.map(value => ({ value, label: t(`guardian.basis.${value}`) }));

const startingValues = guardian => ({
  name: guardian?.name ?? '',
  phone: guardian?.phone ?? '',
  relationship: guardian?.relationship ?? '',
  basis: guardian?.basis ?? 'parental_consent',
  guardianBib: guardian?.guardianBib ?? '',
  wordingVersion: '',
  isSignedSince: false,
});

export function SignedFormSheet({ participant, event, onClose }) {
  const { id, guardian, guardianConsent } = participant;
  const [record] = useRecordGuardianConsentMutation();
  const form = useCheckedForm({
    schema: routes.recordGuardianConsent.body,
    defaultValues: startingValues(guardian),
    onSubmit: values =>
      record({ id, ...values })
        .unwrap()
        .then(onClose),
  });
  const field = name => ({ form, name, label: t(`guardian.form.${name}`) });

  return (
    <SubmitSheet
      form={form}
      label={formatPerson(participant)}
      title={t('guardian.form.title')}
      submitLabel={t('guardian.form.submit')}
      problem={form.problem}
      onClose={onClose}
    >
      {guardian && !guardianConsent && (
        <Notice
          color="accent"
          text={t(`guardian.form.saidNo.${guardian.decision}`, {
            when: formatDayAndTime(guardian.at, event),
          })}
        >
          <FormField {...field('isSignedSince')} as={Checkbox} />
        </Notice>
      )}
      <FormField {...field('name')} autoCapitalize="words" autoComplete="off" autoCorrect={false} />
      <FieldPair>
        <FormField {...field('phone')} inputMode="tel" autoComplete="off" />
        <FormField
          {...field('relationship')}
          placeholder={t('guardian.form.relationshipExample')}
        />
      </FieldPair>
      <FormField {...field('basis')} as={SegmentedField} options={BASES} />
      {form.watch('basis') === 'led_by_guardian' && (
        <FormField
          {...field('guardianBib')}
          hint={t('guardian.form.guardianBibHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormField
        {...field('wordingVersion')}
        placeholder={t('guardian.form.wordingVersionExample')}
        onSubmitEditing={form.submit}
      />
    </SubmitSheet>
  );
}
