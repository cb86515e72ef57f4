import { MenuSheet } from './MenuSheet.jsx';
import { MistakeConfirm } from './MistakeConfirm.jsx';
import { ReadinessSheet } from './ReadinessSheet.jsx';
import { SignOutConfirm } from './SignOutConfirm.jsx';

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
