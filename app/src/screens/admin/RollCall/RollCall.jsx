import { rollCallCategoryOf } from '@lanterne/shared/rules';
import { useIsWide } from '../../../components/useIsWide.js';
import { joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describeLastFix } from '../../../i18n/phrases.js';
import { AccountableSheet } from './accounting/AccountableSheet.jsx';
import { AccountForSheet } from './accounting/AccountForSheet.jsx';
import { accountColumn, Tick, TickAll, tickColumn, TickedTools } from './accounting/ticking.jsx';
import { useAccounting } from './accounting/useAccounting.js';
import { Board } from './board/Board.jsx';
import { BoardRow } from './board/BoardRow.jsx';
import { lastFixColumn, positionColumn } from './board/columns.jsx';
import { useBoard } from './board/useBoard.js';
import { ROLL_CALL } from './categories.js';
import { ExtendButton } from './ExtendButton.jsx';
import { Verdict } from './Verdict.jsx';
import { rollCallVerdict } from './verdicts.js';
import { rollCallDetailOf, whereaboutsOf } from './words.js';

export function RollCall({ records, now, children }) {
  const { event, layout } = records;
  const isWide = useIsWide();
  const board = useBoard({
    records,
    now,
    categories: ROLL_CALL,
    categoryOf: rollCallCategoryOf,
    detailOf: rollCallDetailOf,
  });
  const accounting = useAccounting(records, board.rows, now);

  const verdict = rollCallVerdict(records, now);
  const isAccounting = accounting.listed.length > 0;
  const tickedTools = accounting.ticked.length > 0 && <TickedTools accounting={accounting} />;

  function drawRow(row) {
    const where = whereaboutsOf(row.person, layout);
    return (
      <BoardRow
        {...row}
        facts={joinFacts(where?.onCourse, where?.nearby, describeLastFix(row.person, now))}
      >
        <Tick person={row.person} accounting={accounting} />
      </BoardRow>
    );
  }

  return (
    <>
      <Board
        label={t('common.sections.RollCall')}
        board={board}
        firstColumns={isAccounting ? [tickColumn(accounting)] : []}
        columns={[positionColumn(layout), lastFixColumn(now)]}
        lastColumns={isAccounting ? [accountColumn(accounting)] : []}
        tools={isWide ? tickedTools : isAccounting && <TickAll accounting={accounting} />}
        footer={tickedTools}
        drawRow={drawRow}
        drawSheet={sheet => <AccountableSheet {...sheet} event={event} layout={layout} now={now} />}
      >
        {children}
        <Verdict {...verdict}>
          {verdict.color !== 'good' && <ExtendButton event={event} now={now} />}
        </Verdict>
      </Board>
      {accounting.noting && (
        <AccountForSheet
          people={accounting.noting}
          onSaved={accounting.untick}
          onClose={() => accounting.setNoting(null)}
        />
      )}
    </>
  );
}
