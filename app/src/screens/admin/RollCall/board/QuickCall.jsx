import { CallButton } from '../../../../components/CallButton.jsx';
import { t } from '../../../../i18n/index.js';
import { guardianOf } from '../words.js';

/** Calls the person or, for a minor with no number of their own, the guardian. */
export function QuickCall({ person }) {
  const { name, phone } = (!person.phone && guardianOf(person)) || person;
  return <CallButton isIconOnly phone={phone} label={t('common.call.named', { name })} />;
}
