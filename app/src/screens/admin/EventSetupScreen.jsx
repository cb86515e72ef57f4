import { Screen } from '../../components/Screen.jsx';

export function EventSetupScreen() {
  return <Screen />;
}
