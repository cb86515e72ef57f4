import { Cell } from '../../../components/table/Cell.jsx';
import { bibColumn, nameColumn } from '../../../components/table/personColumns.jsx';
import { t } from '../../../i18n/index.js';
import { describeGuardianStanding } from '../shared/personStatus.js';

const plainColumn = key => ({
  key,
  title: t(`roster.fields.${key}`),
  flex: 2,
  sortBy: person => person[key],
  draw: person => <Cell text={person[key]} />,
});

export const rosterColumns = ({ participants, statusOf, onOpen }) => [
  bibColumn(participants),
  nameColumn({ detailOf: ({ isMinor }) => isMinor && t('common.minor'), onOpen }),
  plainColumn('group'),
  plainColumn('phone'),
  {
    key: 'status',
    title: t('roster.fields.status'),
    flex: 2.5,
    draw(person) {
      const { label, textColor } = statusOf(person);
      const detail = person.phoneChangedAt && t('roster.phone.changed');
      return <Cell isStrong text={label} color={textColor} detail={detail} />;
    },
  },
  {
    key: 'guardian',
    title: t('roster.fields.guardian'),
    flex: 2.5,
    draw: person =>
      person.isMinor && (
        <Cell
          isStrong
          text={describeGuardianStanding(person)}
          color={person.guardianConsent ? 'good' : 'signal'}
          detail={person.guardian?.name}
        />
      ),
  },
];
