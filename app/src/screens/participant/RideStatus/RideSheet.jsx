import { MistakeConfirm } from '../shared/MistakeConfirm.jsx';
import { SignOutConfirm } from '../shared/SignOutConfirm.jsx';
import { MenuSheet } from './MenuSheet.jsx';
import { ReadinessSheet } from './ReadinessSheet.jsx';

const SHEETS = {
  menu: MenuSheet,
  readiness: ReadinessSheet,
  mistake: MistakeConfirm,
  signOut: SignOutConfirm,
};

export function RideSheet({ name, onClose }) {
  const OpenSheet = SHEETS[name];
  return <OpenSheet onClose={onClose} />;
}
