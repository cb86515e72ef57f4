import { t } from '../../i18n/index.js';
import { SelectPill } from './SelectField.jsx';

/** Picks one of the participants' groups, or null for all of them. */
export function GroupFilter({ participants, ...pill }) {
  const groups = [...new Set(participants.map(({ group }) => group))].filter(Boolean).sort();
  const options = [
    { value: null, label: t('common.allGroups') },
    ...groups.map(group => ({ value: group, label: group })),
  ];
  return <SelectPill label={t('common.group')} options={options} {...pill} />;
}
