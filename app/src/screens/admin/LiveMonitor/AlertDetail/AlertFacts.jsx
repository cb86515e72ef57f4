import { isUnclosed } from '@lanterne/shared/rules';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Notice } from '../../../../components/Notice.jsx';
import { useNow } from '../../../../data/runtimeHooks.js';
import { formatDuration, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { Whereabouts } from '../detail/Whereabouts.jsx';
import { useScene } from '../SceneProvider.jsx';
import { describeProgress, formatMoment } from '../words.js';

function durationFigure({ stillSince, openedAt, closedAt }, now) {
  if (stillSince && !closedAt) {
    return { label: t('alert.figures.still'), value: formatDuration(now - Date.parse(stillSince)) };
  }
  const until = closedAt ? Date.parse(closedAt) : now;
  return { label: t('alert.figures.open'), value: formatDuration(until - Date.parse(openedAt)) };
}

/** What HQ needs to know before it decides whom to send. */
export function AlertFacts({ alert, person }) {
  const scene = useScene();
  const now = useNow();
  const { reassurance } = alert;

  return (
    <>
      {alert.lat !== null && (
        <Whereabouts
          place={alert}
          fixAt={alert.fixAt}
          battery={person?.battery}
          figure={durationFigure(alert, now)}
        />
      )}
      {alert.lat === null && isUnclosed(alert) && (
        <Notice
          color="warning"
          icon={MapPinOff}
          title={t('alert.place.unknown')}
          text={t('alert.place.unknownText')}
        />
      )}
      {person?.untracked && isUnclosed(alert) && alert.lat !== null && (
        <Notice
          color="warning"
          title={t('common.standing.untracked')}
          text={t('alert.place.untracked')}
        />
      )}
      {reassurance && isUnclosed(alert) && (
        <Notice
          color="good"
          title={joinFacts(
            t(`alert.reassurance.${reassurance.by}`),
            formatMoment(reassurance.at, scene),
          )}
          text={t('alert.reassurance.text')}
        />
      )}
      {!isUnclosed(alert) && (
        <Notice
          color="good"
          title={describeProgress(alert, now)}
          text={joinFacts(formatMoment(alert.closedAt, scene), alert.note)}
        />
      )}
    </>
  );
}
