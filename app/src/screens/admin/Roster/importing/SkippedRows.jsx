import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { CopyButton } from '../../../../components/CopyButton.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Row } from '../../../../components/Row.jsx';
import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';

const ROWS_AT_ONCE = 50;

const placeOf = ({ row, bib }) =>
  joinFacts(t('roster.import.line', { row }), bib && t('common.bib', { bib }));

/** A file imported again skips everyone in it, which would bury the few rows that need mending. */
function withBulkLast(rows) {
  const counts = new Map();
  for (const { reason } of rows) counts.set(reason, (counts.get(reason) ?? 0) + 1);
  const isBulk = ({ reason }) => counts.get(reason) >= ROWS_AT_ONCE;
  return [...rows.filter(row => !isBulk(row)), ...rows.filter(isBulk)];
}

export function SkippedRows({ rows }) {
  const [shownCount, setShownCount] = useState(ROWS_AT_ONCE);
  const listText = useMemo(
    () => rows.map(row => `${placeOf(row)}: ${row.reason}`).join('\n'),
    [rows],
  );

  return (
    <>
      <Notice
        color="accent"
        title={t('roster.import.skipped', { count: rows.length })}
        text={t('roster.import.mend')}
      />
      <View style={styles.rows}>
        {withBulkLast(rows)
          .slice(0, shownCount)
          .map(row => (
            <Row key={row.row} title={placeOf(row)} detail={row.reason} />
          ))}
      </View>
      {rows.length > shownCount && (
        <Button
          label={t('roster.import.more')}
          onPress={() => setShownCount(shownCount + ROWS_AT_ONCE)}
        />
      )}
      <CopyButton label={t('roster.import.copy')} text={listText} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
});
