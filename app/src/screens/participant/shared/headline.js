import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { standingLooks } from '../../../components/looks.js';
import { formatTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

const LOOKS = {
  waiting: { icon: Clock, textColor: 'accent' },
  tracking: standingLooks.tracking,
  check: standingLooks.stopped,
  finished: standingLooks.finished,
  ended: standingLooks.ended,
  withdrawn: standingLooks.withdrawn,
  signed_out: standingLooks.untracked,
  no_consent: { icon: ShieldOff, textColor: 'signal' },
  no_permission: { icon: MapPinOff, textColor: 'signal' },
  unsent: { icon: TriangleAlert, textColor: 'warning' },
  refused: { icon: PhoneOff, textColor: 'danger' },
  sent: standingLooks.alerting,
  seen: { icon: Eye, textColor: 'danger' },
  coming: { icon: Navigation, textColor: 'good' },
  arrived: { icon: UserCheck, textColor: 'good' },
};

function nameOf({ phase, check, alert, signal }) {
  if (phase === 'signed_out') return phase;
  if (check) return 'check';
  if (alert?.isPressing) return alert.stage;
  if (phase !== 'open') return phase;
  return signal.isLocationAllowed === false ? 'no_permission' : 'tracking';
}

/** The one thing that a glance must tell, as `{ name, icon, textColor, title, text }`. */
export function headlineOf(status, { canStartUnseen = true } = {}) {
  const { event, alert, signedOutBy } = status;
  const name = nameOf(status);
  const variants = { signed_out: signedOutBy, waiting: canStartUnseen ? undefined : 'needsTap' };
  const values = {
    context: variants[name] ?? alert?.kind,
    time: formatTime(event.opensAt, event),
    name: alert?.responderName ?? t('ride.aResponder'),
    number: event.emergencyPhone || t('voice.emergencyServices'),
  };
  return {
    name,
    ...LOOKS[name],
    title: t(`ride.status.${name}.title`, values),
    text: t(`ride.status.${name}.text`, values),
  };
}
