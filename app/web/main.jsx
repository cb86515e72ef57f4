import { routes } from '@lanterne/shared/api';
import { createRoot } from 'react-dom/client';
import { AppProviders } from '../src/AppProviders.jsx';
import { createBrowserDevices } from '../src/devices/browser/index.js';
import { HqNavigator } from '../src/navigation/HqNavigator.jsx';
import { createRuntime } from '../src/runtime.js';
import './page.js';

// Every setting is optional, so HQ opens without them and shows its own offline state.
const settings = await fetch(routes.getSettings.path)
  .then(response => response.json())
  .catch(() => ({}));
const runtime = createRuntime(createBrowserDevices(settings));

createRoot(document.getElementById('root')).render(
  <AppProviders runtime={runtime}>
    <HqNavigator />
  </AppProviders>,
);
