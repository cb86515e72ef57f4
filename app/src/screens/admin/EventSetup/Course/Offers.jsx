import { useMemo, useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Row } from '../../../../components/Row.jsx';
import { useAttempt } from '../../../../components/useAttempt.js';
import { useChangePlaceMutation } from '../../../../data/layoutApi.js';
import { t } from '../../../../i18n/index.js';
import { createRuler } from '../courseRuler.js';
import { Group } from '../Group.jsx';
import { liveQuestion } from '../Places/placeKinds.js';
import { useQuestion } from '../useQuestion.jsx';
import { offeredEnds, offeredWaypoints } from './offeredCheckpoints.js';
import { WaypointSheet } from './WaypointSheet.jsx';

/** The checkpoints that the course file suggests. */
export function Offers({ event, layout }) {
  const ruler = useMemo(() => createRuler(layout.course), [layout.course]);
  const [changePlace] = useChangePlaceMutation();
  const { attempt, isBusy, problem } = useAttempt();
  const { askIfLive, question } = useQuestion();
  const [isChoosing, setIsChoosing] = useState(false);
  const ends = offeredEnds(event.id, layout, ruler);
  const waypoints = useMemo(() => offeredWaypoints(layout), [layout]);
  const whichEnds = ends.length > 1 ? 'both' : ends[0]?.kind;

  async function addEnds() {
    if (!(await askIfLive(event, liveQuestion(ends.at(-1).kind)))) return;
    for (const { call } of ends) await changePlace(call).unwrap();
  }

  return (
    <Group label={t('setup.course.offers')}>
      {whichEnds ? (
        <Row
          title={t(`setup.course.ends.${whichEnds}.title`)}
          detail={t(`setup.course.ends.${whichEnds}.text`)}
        >
          <Button
            kind="action"
            label={t('setup.add')}
            aria-label={t(`setup.course.ends.${whichEnds}.add`)}
            isBusy={isBusy}
            onPress={() => attempt(addEnds)}
          />
        </Row>
      ) : (
        <Notice color="good" text={t('setup.course.ends.placed')} />
      )}
      <Notice text={problem} />
      {waypoints.length > 0 && (
        <Row
          title={t('setup.course.waypoints.count', { count: waypoints.length })}
          detail={t('setup.course.waypoints.offer')}
        >
          <Button
            label={t('common.choose')}
            aria-label={t('setup.course.waypoints.title')}
            onPress={() => setIsChoosing(true)}
          />
        </Row>
      )}
      {isChoosing && (
        <WaypointSheet
          event={event}
          waypoints={waypoints}
          ruler={ruler}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {question}
    </Group>
  );
}
