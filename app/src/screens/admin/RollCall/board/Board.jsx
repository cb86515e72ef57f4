import { useState } from 'react';
import { CountTiles } from '../../../../components/table/CountTiles.jsx';
import { ListPage } from '../../../../components/table/ListPage.jsx';
import { NobodyMatches, PeopleFilters } from '../../../../components/table/PeopleFilters.jsx';
import { bibColumn, nameColumn } from '../../../../components/table/personColumns.jsx';
import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { callColumns, statusColumn } from './columns.jsx';

/**
 * The frame that the start board and the roll call share. `board` is from useBoard, and children
 * head it. Their own columns stand around the person's, and `tools` beside the search.
 */
export function Board({
  board,
  firstColumns = [],
  columns,
  lastColumns = [],
  tools,
  drawRow,
  drawSheet,
  children,
  ...page
}) {
  const { participants, filters, rows, total, tiles, statusOf } = board;
  const [openId, setOpenId] = useState(null);
  const opened = participants.find(({ id }) => id === openId);
  const onOpen = ({ id }) => setOpenId(id);
  const detailOf = ({ group, isMinor }) => joinFacts(isMinor && t('common.minor'), group);

  return (
    <>
      <ListPage
        {...page}
        rows={rows}
        columns={[
          ...firstColumns,
          bibColumn(participants),
          nameColumn({ detailOf, onOpen }),
          statusColumn(statusOf),
          ...columns,
          ...callColumns,
          ...lastColumns,
        ]}
        barOf={person => statusOf(person).color}
        drawRow={person =>
          drawRow({ person, status: statusOf(person), onPress: () => onOpen(person) })
        }
        empty={<NobodyMatches filters={filters} />}
        filters={filters}
        onOpen={onOpen}
      >
        {children}
        <CountTiles total={total} tiles={tiles} value={filters.show} onChange={filters.setShow} />
        <PeopleFilters participants={participants} filters={filters}>
          {tools}
        </PeopleFilters>
      </ListPage>
      {opened &&
        drawSheet({
          participant: opened,
          status: statusOf(opened),
          onClose: () => setOpenId(null),
        })}
    </>
  );
}
