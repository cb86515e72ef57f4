// One colour and icon for each standing and alert kind, wherever they appear. `color` is for dots
// and bars, and `textColor` names the tone's colour for words.
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { stateColors } from '../theme/index.js';

export const alertLooks = {
  signal_lost: { icon: WifiOff, color: stateColors.signalLost, textColor: 'signal' },
  stopped: { icon: CirclePause, color: stateColors.alerting, textColor: 'danger' },
  danger_zone: { icon: TriangleAlert, color: stateColors.alerting, textColor: 'danger' },
  help: { icon: Siren, color: stateColors.alerting, textColor: 'danger' },
};

export const standingLooks = {
  tracking: { icon: Radio, color: stateColors.tracking, textColor: 'good' },
  stopped: { icon: CirclePause, color: stateColors.stopped, textColor: 'warning' },
  alerting: alertLooks.help,
  signal_lost: alertLooks.signal_lost,
  finished: { icon: Flag, color: stateColors.finished, textColor: 'accent' },
  not_started: { icon: CircleDashed, color: stateColors.notStarted, textColor: 'muted' },
  untracked: { icon: EyeOff, color: stateColors.signalLost, textColor: 'signal' },
  withdrawn: { icon: LogOut, color: stateColors.notStarted, textColor: 'muted' },
  ended: { icon: CircleStop, color: stateColors.notStarted, textColor: 'muted' },
};
