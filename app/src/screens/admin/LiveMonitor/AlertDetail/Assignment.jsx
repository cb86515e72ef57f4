import { distanceM } from '@lanterne/shared/geo';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { CallButton } from '../../../../components/CallButton.jsx';
import { Row } from '../../../../components/Row.jsx';
import { Text } from '../../../../components/Text.jsx';
import { isOld } from '../../../../data/freshness.js';
import { useNow } from '../../../../data/runtimeHooks.js';
import { formatAgo, formatDistance, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { colors, stateColors } from '../../../../theme/index.js';
import { actionStyle, PanelSection } from '../detail/Panel.jsx';
import { useScene } from '../SceneProvider.jsx';
import { describeProgress, progressOf } from '../words.js';

const BARS = {
  sent: colors.action,
  unanswered: stateColors.stopped,
  accepted: colors.action,
  on_scene: stateColors.tracking,
};

function describeDistance(responder, alert, now) {
  const isKnown = responder && !isOld(responder.lastFixAt, now) && alert.lat !== null;
  return (
    isKnown && t('alert.assignment.away', { distance: formatDistance(distanceM(responder, alert)) })
  );
}

/** Who holds the alert, and HQ's steps from there. `onBegin(step)` opens a step's sheet. */
export function Assignment({ alert, onBegin }) {
  const now = useNow();
  const responder = useScene().responders.find(({ id }) => id === alert.responderId);
  const progress = progressOf(alert, now);
  const sent = t('alert.assignment.sent', { ago: formatAgo(alert.dispatchedAt, now) });

  const stepButton = (step, isMain) => (
    <Button
      kind={isMain ? 'action' : 'soft'}
      label={t(`alert.steps.${step}.action`)}
      onPress={() => onBegin(step)}
      style={actionStyle}
    />
  );
  return (
    <PanelSection title={t('alert.assignment.title')}>
      <Row
        bar={BARS[progress]}
        title={describeProgress(alert, now)}
        detail={joinFacts(sent, progress !== 'on_scene' && describeDistance(responder, alert, now))}
      >
        {responder?.phone && (
          <CallButton
            isIconOnly
            phone={responder.phone}
            label={t('common.call.named', { name: responder.name })}
          />
        )}
      </Row>
      {alert.staffPostId && (
        <Text variant="small" color="warning">
          {t('alert.assignment.postText')}
        </Text>
      )}
      {progress === 'on_scene' && stepButton('resolveAlert', true)}
      {stepButton('radio')}
      <ButtonRow>
        {stepButton('reassign', progress === 'unanswered')}
        {stepButton('standDownAlert')}
      </ButtonRow>
    </PanelSection>
  );
}
