import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Checkbox } from '../../../../components/form/Checkbox.jsx';
import { SEARCHABLE_FROM, SearchField } from '../../../../components/form/SearchField.jsx';
import { useTicks } from '../../../../components/form/useTicks.js';
import { Notice } from '../../../../components/Notice.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useAttempt } from '../../../../components/useAttempt.js';
import { useAddCheckpointMutation } from '../../../../data/layoutApi.js';
import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { formatSpot, inCourseOrder } from '../courseRuler.js';
import { liveQuestion } from '../Places/placeKinds.js';
import { useQuestion } from '../useQuestion.jsx';

const MOST_SHOWN = 100;

/** Nothing starts ticked: a summit taken for an aid station would be a place where nobody is checked. */
export function WaypointSheet({ event, waypoints, ruler, onClose }) {
  const [addCheckpoint] = useAddCheckpointMutation();
  const { attempt, isBusy, problem } = useAttempt();
  const { askIfLive, question } = useQuestion();
  const ticks = useTicks();
  const [search, setSearch] = useState('');
  const ordered = useMemo(() => inCourseOrder(waypoints, ruler), [waypoints, ruler]);
  const found = ordered.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const shown = found.slice(0, MOST_SHOWN);
  const shownIndexes = shown.map(({ index }) => index);
  const chosen = ordered.filter(({ index }) => ticks.has(index));

  async function addChosen() {
    if (!(await askIfLive(event, liveQuestion('aid')))) return;
    // Sent together, so that the layout is read again once and not after each.
    await Promise.all(
      chosen.map(({ name, lat, lon }) =>
        addCheckpoint({ id: event.id, kind: 'aid', name, lat, lon }).unwrap(),
      ),
    );
    onClose();
  }

  const footer = (
    <>
      <Notice text={problem} />
      <Button
        isLarge
        kind="action"
        label={t('setup.course.waypoints.add', { count: chosen.length })}
        disabled={chosen.length === 0}
        isBusy={isBusy}
        onPress={() => attempt(addChosen)}
      />
    </>
  );
  return (
    <Sheet title={t('setup.course.waypoints.title')} footer={footer} onClose={onClose}>
      <Notice
        color="accent"
        title={t('setup.course.waypoints.cautionTitle')}
        text={t('setup.course.waypoints.caution', { radius: AID_RADIUS_M })}
      />
      {ordered.length >= SEARCHABLE_FROM && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <View>
        {search.trim() !== '' && shown.length > 1 && (
          <Checkbox
            label={t('setup.course.waypoints.all', { count: shown.length })}
            value={shownIndexes.every(ticks.has)}
            onChange={isTicked => ticks.set(shownIndexes, isTicked)}
          />
        )}
        {shown.map(({ index, name, spot }) => (
          <Checkbox
            key={index}
            label={joinFacts(name, formatSpot(spot))}
            value={ticks.has(index)}
            onChange={isTicked => ticks.set([index], isTicked)}
          />
        ))}
      </View>
      {found.length === 0 && <Text color="muted">{t('common.noMatch')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">
          {t('setup.course.waypoints.more', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
      {question}
    </Sheet>
  );
}
