import { isLastCall, looseEndsOf } from '@lanterne/shared/rules';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { formatCount, formatDuration } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { Banner } from '../../EventWatch/Banner.jsx';
import { useScene } from '../SceneProvider.jsx';
import { formatMoment } from '../words.js';

const PHASES = {
  before: { level: 'calm', icon: Clock, until: 'opensAt', action: 'startBoard' },
  gathering: { level: 'calm', icon: Clock, until: 'startAt', action: 'startBoard' },
  stillOut: { level: 'warning', icon: Hourglass, action: 'rollCall' },
  unaccounted: { level: 'warning', icon: ListChecks, action: 'rollCall' },
  unsettled: { level: 'calm', icon: ListChecks, action: 'rollCall' },
  allIn: { level: 'calm', icon: CircleCheck, action: 'report', section: 'Report' },
};

function phaseOf(scene) {
  const { event, now } = scene;
  if (now < Date.parse(event.opensAt)) return { phase: 'before' };
  if (now < Date.parse(event.startAt)) return { phase: 'gathering' };
  if (!isLastCall(event, now)) return {};

  const { stillOut, unclosedAlerts, stopChecks } = looseEndsOf(scene, now);
  const hasEnded = now >= Date.parse(event.endAt);
  if (stillOut > 0) return { phase: hasEnded ? 'unaccounted' : 'stillOut', stillOut };
  return hasEnded ? { phase: unclosedAlerts + stopChecks > 0 ? 'unsettled' : 'allIn' } : {};
}

/** What the clock asks of HQ before the start and around the end. In between, nothing. */
export function PhaseBanner() {
  const navigation = useNavigation();
  const scene = useScene();
  const { phase, stillOut = 0 } = phaseOf(scene);
  if (!phase) return null;

  const { level, icon, action, until = 'endAt', section = 'RollCall' } = PHASES[phase];
  const facts = {
    total: formatCount(stillOut),
    time: formatMoment(scene.event[until], scene),
    duration: formatDuration(Date.parse(scene.event[until]) - scene.now),
  };
  return (
    <Banner
      level={level}
      icon={icon}
      title={t(`monitor.phase.${phase}`, facts)}
      text={t(`monitor.phase.${phase}Text`, facts)}
      action={t(`monitor.phase.${action}`)}
      onPress={() => navigation.navigate(section)}
    />
  );
}
