// The preview is this page twice: the controls, and in their frame, with ?screen, the app itself.
// The frame gives the app a window of a phone's size.
import { createRoot } from 'react-dom/client';
import { PhoneApp } from '../../app/src/PhoneApp.jsx';
import '../../app/web/page.js';
import { Controls } from './Controls.jsx';
import { startPreviewPhone } from './previewPhone.js';

const root = createRoot(document.getElementById('root'));
const events = await (await fetch('/demo/events')).json();

if (new URLSearchParams(location.search).has('screen')) {
  // A phone has no address bar. Left alone, the navigator would write addresses that cannot be reloaded.
  for (const method of ['pushState', 'replaceState']) {
    const write = history[method].bind(history);
    history[method] = state => write(state, '');
  }
  window.preview = await startPreviewPhone(events);
  root.render(<PhoneApp runtime={window.preview.runtime} />);
} else {
  const hq = await (await fetch('/demo/hq')).json();
  root.render(<Controls events={events} hq={hq} />);
}
