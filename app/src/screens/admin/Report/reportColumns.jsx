import { Cell } from '../../../components/table/Cell.jsx';
import { bibColumn, nameColumn } from '../../../components/table/personColumns.jsx';
import { joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

const MOST_LINES = 8;

const column = (key, rest) => ({
  key,
  title: t(`report.columns.${key}`),
  sortBy: row => row[key],
  ...rest,
});

const waitColumn = key =>
  column(key, {
    width: 112,
    sortBy: row => row[key]?.seconds ?? null,
    draw: row => <Cell text={row[key]?.words} />,
  });

export const reportColumns = (alerts, onOpen) => [
  column('opened', {
    width: 76,
    sortBy: row => row.number,
    draw: row => <Cell text={row.time} detail={row.day} />,
  }),
  bibColumn(alerts),
  nameColumn({ detailOf: row => joinFacts(row.isMinor && t('common.minor'), row.group), onOpen }),
  column('what', {
    flex: 4,
    draw: row => <Cell isStrong lines={MOST_LINES} text={row.what} detail={row.place} />,
  }),
  column('responder', { flex: 2, draw: row => <Cell lines={MOST_LINES} text={row.responder} /> }),
  waitColumn('toDispatch'),
  waitColumn('toArrival'),
  column('outcome', {
    flex: 4,
    draw: row => (
      <Cell
        isStrong
        lines={MOST_LINES}
        text={row.outcome}
        color={row.isClosed ? 'text' : 'danger'}
        detail={row.note}
      />
    ),
  }),
];
