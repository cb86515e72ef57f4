import { routes } from '@lanterne/shared/api';
import { FormField } from '../../../../components/form/FormField.jsx';
import { SubmitSheet } from '../../../../components/form/SubmitSheet.jsx';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { useAddEventAdminMutation } from '../../../../data/eventsApi.js';
import { t } from '../../../../i18n/index.js';

export function AddAdministratorSheet({ event, onClose }) {
  const [addEventAdmin] = useAddEventAdminMutation();
  const form = useCheckedForm({
    schema: routes.addEventAdmin.body,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await addEventAdmin({ id: event.id, email }).unwrap();
      onClose();
    },
  });

  return (
    <SubmitSheet
      form={form}
      label={event.name}
      title={t('setup.admins.add')}
      submitLabel={t('setup.admins.giveAccess')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="email"
        label={t('setup.admins.email')}
        hint={t('setup.admins.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </SubmitSheet>
  );
}
