import { routes } from '@lanterne/shared/api';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { FormField } from '../../../../components/form/FormField.jsx';
import { SubmitSheet } from '../../../../components/form/SubmitSheet.jsx';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { Text } from '../../../../components/Text.jsx';
import { useAccountForMutation } from '../../../../data/fieldApi.js';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { useEventId } from '../../../../navigation/eventId.js';

const MOST_NAMED = 12;
// The server saves them one by one, and a whole field in one request could outlast its time limit.
const SAVED_AT_ONCE = 200;
const USUAL_NOTES = ['reached', 'seen', 'swept', 'absent'];
const schema = routes.accountFor.body.pick({ note: true });

function namesOf(people) {
  const names = people.slice(0, MOST_NAMED).map(formatPerson).join(', ');
  const count = people.length - MOST_NAMED;
  return count > 0 ? t('rollCall.account.andMore', { names, count }) : names;
}

/** Takes the note that says what became of the `people`. */
export function AccountForSheet({ people, onSaved, onClose }) {
  const id = useEventId();
  const [accountFor] = useAccountForMutation();
  const form = useCheckedForm({
    schema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      const ids = people.map(person => person.id);
      for (let from = 0; from < ids.length; from += SAVED_AT_ONCE) {
        await accountFor({
          id,
          participantIds: ids.slice(from, from + SAVED_AT_ONCE),
          note,
        }).unwrap();
      }
      onSaved(people);
      onClose();
    },
  });
  const write = note => form.setValue('note', note, { shouldValidate: true });

  return (
    <SubmitSheet
      label={t('common.sections.RollCall')}
      title={t('rollCall.account.title', { count: people.length, name: people[0].name })}
      form={form}
      submitLabel={t('rollCall.account.submit')}
      onClose={onClose}
    >
      <Text color="muted">{namesOf(people)}</Text>
      <FormField multiline form={form} name="note" label={t('rollCall.account.note')} />
      <ButtonRow>
        {USUAL_NOTES.map(key => t(`rollCall.account.usual.${key}`)).map(note => (
          <Button key={note} label={note} onPress={() => write(note)} style={styles.grow} />
        ))}
      </ButtonRow>
    </SubmitSheet>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
