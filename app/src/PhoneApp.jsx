import { AppProviders } from './AppProviders.jsx';
import { PhoneNavigator } from './navigation/PhoneNavigator.jsx';

export function PhoneApp({ runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <PhoneNavigator />
    </AppProviders>
  );
}
