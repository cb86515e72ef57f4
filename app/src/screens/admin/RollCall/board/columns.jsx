import { Pressable } from 'react-native';
import { Cell } from '../../../../components/table/Cell.jsx';
import { formatAgo, formatCoordinates } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { describeBattery } from '../../../../i18n/phrases.js';
import { sizes } from '../../../../theme/index.js';
import { guardianOf, whereaboutsOf } from '../words.js';
import { QuickCall } from './QuickCall.jsx';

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
  flex: 4,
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
  draw: person => (
    <Cell
      text={person.lastFixAt && formatAgo(person.lastFixAt, now)}
      detail={describeBattery(person)}
    />
  ),
});

export const callColumns = [
  {
    key: 'phone',
    title: t('roster.fields.phone'),
    flex: 3.7,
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
    // Presses on the sheet that shows the number would otherwise rise to the row, and open it.
    draw: person => (
      <Pressable accessible={false} tabIndex={-1}>
        <QuickCall person={person} />
      </Pressable>
    ),
  },
];
