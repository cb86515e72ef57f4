// What a participant does with the app, as native components on the real server.
import { SECOND_MS } from '@lanterne/shared/constants';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../app/test/renderApp.jsx';
import { press } from '../../app/test/touches.js';
import { createApiCaller } from '../../dev/apiCaller.js';
import { createTestEvent, pointAt } from '../../dev/testEvent.js';

const STEP_MS = 10 * SECOND_MS;
const RIDING_MPS = 10;

/** Fills in and sends the Sign-in screen. */
export async function signIn(event, { bib, name }) {
  fireEvent.changeText(await screen.findByTestId('field-eventCode'), event.code);
  fireEvent.changeText(screen.getByTestId('field-bib'), bib);
  fireEvent.changeText(screen.getByTestId('field-name'), name);
  await press('Sign in');
}

/**
 * Moves a phone along the test course, 10 s of the server's clock at a time. While it is connected,
 * each step waits until the app has uploaded. `runtime` is what `renderApp` gave.
 */
export function carry(server, phone, runtime) {
  let { ride } = runtime;
  let alongM = 0;
  let isConnected = true;

  function expectUploaded() {
    const { phase, signal } = ride.get();
    expect(phase === 'open' && isConnected ? signal.waitingFixes : 0).toBe(0);
  }

  async function travel(ms, speedMps) {
    for (let leftMs = ms; leftMs > 0; leftMs -= STEP_MS) {
      alongM += (speedMps * STEP_MS) / SECOND_MS;
      await act(async () => {
        await server.pass(STEP_MS);
        await phone.catchUp();
        await phone.gps.moveTo({ ...pointAt(alongM), speedMps });
      });
      await waitFor(expectUploaded, { interval: 5 });
    }
  }

  return {
    stand: ms => travel(ms, 0),
    rideTo: metres => travel(((metres - alongM) / RIDING_MPS) * SECOND_MS, RIDING_MPS),
    setNetwork(condition) {
      isConnected = ['online', 'no_socket'].includes(condition);
      return act(() => phone.network.set(condition));
    },
    async restart(devices) {
      ({ ride } = await renderApp(phone, devices));
    },
  };
}

/** Makes an event with `createTestEvent`'s options, and takes an adult through Sign-in and Consent. */
export async function joinNewEvent(server, options) {
  const event = await createTestEvent(server, options);
  const participant = await event.register();
  const phone = server.createPhone();
  const runtime = await renderApp(phone);
  await signIn(event, participant);
  await press('Agree and allow location');
  await screen.findByTestId('ok-button');

  return {
    event,
    participant,
    phone,
    ...carry(server, phone, runtime),
    /** Calls the server with the phone's session, past the app. */
    send: createApiCaller(server.url, runtime.session.get().token).send,
    seenByHq: () => event.find(participant),
    storedFixes: () => event.call('listFixes', { id: participant.id }),
  };
}
