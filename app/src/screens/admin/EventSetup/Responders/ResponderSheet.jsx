import { routes } from '@lanterne/shared/api';
import { RESPONDER_ROLES } from '@lanterne/shared/constants';
import { FormField } from '../../../../components/form/FormField.jsx';
import { SegmentedField } from '../../../../components/form/Segmented.jsx';
import { SubmitSheet } from '../../../../components/form/SubmitSheet.jsx';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import {
  useAddResponderMutation,
  useUpdateResponderMutation,
} from '../../../../data/respondersApi.js';
import { t } from '../../../../i18n/index.js';
import { RemoveResponder } from './RemoveResponder.jsx';
import { StaffCode } from './StaffCode.jsx';

const ROLE_OPTIONS = RESPONDER_ROLES.map(role => ({
  value: role,
  label: t(`common.responderRole.${role}`),
}));

/** Changes the responder, or adds one when there is none. */
export function ResponderSheet({ event, responder, onClose }) {
  const [addResponder] = useAddResponderMutation();
  const [updateResponder] = useUpdateResponderMutation();
  const { name = '', role = 'staff', phone = '' } = responder ?? {};
  const form = useCheckedForm({
    schema: routes.addResponder.body,
    defaultValues: { name, role, phone },
    async onSubmit(values) {
      if (responder) await updateResponder({ id: responder.id, ...values }).unwrap();
      else await addResponder({ id: event.id, ...values }).unwrap();
      onClose();
    },
  });
  const field = key => ({ form, name: key, label: t(`setup.responders.fields.${key}`) });

  return (
    <SubmitSheet
      form={form}
      label={responder && t('setup.responders.one')}
      title={name || t('setup.responders.new')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {responder && <StaffCode event={event} responder={responder} />}
      <FormField
        {...field('name')}
        placeholder={t('setup.responders.nameExample')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <FormField {...field('role')} as={SegmentedField} options={ROLE_OPTIONS} />
      <FormField {...field('phone')} inputMode="tel" onSubmitEditing={form.submit} />
      {responder && <RemoveResponder responder={responder} onRemoved={onClose} />}
    </SubmitSheet>
  );
}
