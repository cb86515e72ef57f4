import { Cell } from '../../../components/table/Cell.jsx';
import { formatAgo, formatBattery, formatCoordinates } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { sizes } from '../../../theme/index.js';
import { QuickCall } from './QuickCall.jsx';
import { guardianOf, hasLowBattery, whereaboutsOf } from './words.js';

export const statusColumn = statusOf => ({
  key: 'status',
  title: t('roster.fields.status'),
  flex: 3,
  draw(person) {
    const { label, textColor, detail } = statusOf(person);
    return <Cell isStrong text={label} color={textColor} detail={detail} />;
  },
});

export const positionColumn = layout => ({
  key: 'position',
  title: t('rollCall.columns.position'),
  flex: 3,
  sortBy: ({ lat, distanceM }) => (lat === null ? null : distanceM),
  draw(person) {
    const where = whereaboutsOf(person, layout);
    return (
      <Cell text={where && (where.onCourse || formatCoordinates(person))} detail={where?.nearby} />
    );
  },
});

export const lastFixColumn = now => ({
  key: 'lastFix',
  title: t('rollCall.columns.lastFix'),
  width: 108,
  sortBy: ({ lastFixAt }) => lastFixAt && Date.parse(lastFixAt),
  draw: ({ lastFixAt }) => <Cell text={lastFixAt && formatAgo(lastFixAt, now)} />,
});

export const batteryColumn = {
  key: 'battery',
  title: t('rollCall.columns.battery'),
  width: 84,
  sortBy: ({ battery }) => battery,
  draw: person => (
    <Cell
      text={person.battery !== null && formatBattery(person.battery)}
      {...(hasLowBattery(person) && { isStrong: true, color: 'warning' })}
    />
  ),
};

export const callColumns = [
  {
    key: 'phone',
    title: t('roster.fields.phone'),
    flex: 3,
    draw(person) {
      const guardian = guardianOf(person);
      return (
        <Cell
          text={person.phone}
          detail={guardian && t('rollCall.guardianPhone', { phone: guardian.phone })}
        />
      );
    },
  },
  {
    key: 'call',
    title: t('common.call.label'),
    width: sizes.touch,
    draw: person => <QuickCall person={person} />,
  },
];
