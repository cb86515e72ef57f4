import { startBoardCategoryOf } from '@lanterne/shared/rules';
import { joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describeBattery, describeLastFix } from '../../../i18n/phrases.js';
import { Board } from './board/Board.jsx';
import { BoardRow } from './board/BoardRow.jsx';
import { lastFixColumn } from './board/columns.jsx';
import { useBoard } from './board/useBoard.js';
import { START_BOARD } from './categories.js';
import { GroupCover } from './GroupCover.jsx';
import { Verdict } from './Verdict.jsx';
import { startBoardVerdict } from './verdicts.js';
import { WhereaboutsSheet } from './WhereaboutsSheet.jsx';
import { startBoardDetailOf } from './words.js';

export function StartBoard({ records, now, children }) {
  const board = useBoard({
    records,
    now,
    categories: START_BOARD,
    categoryOf: startBoardCategoryOf,
    detailOf: startBoardDetailOf,
  });
  const factsOf = person =>
    joinFacts(person.group, describeLastFix(person, now), describeBattery(person));

  return (
    <Board
      label={t('rollCall.startBoard')}
      board={board}
      columns={[lastFixColumn(now)]}
      aside={<GroupCover records={records} now={now} filters={board.filters} />}
      drawRow={row => <BoardRow {...row} facts={factsOf(row.person)} />}
      drawSheet={sheet => <WhereaboutsSheet {...sheet} layout={records.layout} now={now} />}
    >
      {children}
      <Verdict {...startBoardVerdict(records, now)} />
    </Board>
  );
}
