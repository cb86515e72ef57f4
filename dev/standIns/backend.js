import { ApiError, routes } from '@lanterne/shared/api';
import { AxiosError } from 'axios';
import { iso, sampleAlert, sampleRecords } from './records.js';

function findRoute({ method, url }) {
  const fits = ([, route]) =>
    route.method === method.toUpperCase() &&
    new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(url);
  return Object.entries(routes).find(fits);
}

/** Each route's answer until a test gives another: it writes down what it is told, and reads it back. */
function plainAnswers({ records, ride, duty, setRide, setDuty }, clock) {
  const token = 'stand-in';
  const snapshot = () => ({
    participant: records.participant,
    event: { ...records.event, ...records.window },
    nextSeq: (records.fixes.at(-1)?.seq ?? 0) + 1,
    ride: ride(),
    serverTime: iso(clock.now()),
  });

  return {
    signInParticipant: () => ({ token, ...snapshot() }),
    signInStaff: () => ({ token, ...duty() }),
    signOut() {},
    getRide: snapshot,
    getLayout: () => records.layout,
    giveConsent: () => ({
      ...records.participant,
      ride: setRide({ consent: 'given', state: 'waiting' }),
    }),
    declineConsent: () => ({ ...records.participant, ride: setRide({ consent: 'declined' }) }),
    uploadFixes({ fixes }) {
      const held = new Set(records.fixes.map(({ seq }) => seq));
      records.fixes.push(...fixes.filter(({ seq }) => !held.has(seq)));
      return { ...ride(), dropped: 0 };
    },
    requestHelp() {
      const alert = sampleAlert(clock.now(), { kind: 'help' });
      const gist = {
        id: alert.id,
        kind: 'help',
        stage: 'sent',
        responderName: null,
        isReassured: false,
        promptId: 1,
      };
      return { ...alert, ride: setRide({ alert: gist }) };
    },
    answerOk: ride,
    retractHelp: ride,
    reportPhone: ride,
    leaveEvent: () => setRide({ state: 'withdrawn' }),
    getDuty: duty,
    reportPosition: duty,
    setDuty: ({ available }) => setDuty({ responder: { available } }),
  };
}

/**
 * The contract's routes and socket in memory, for tests of screens and tracking. It holds records
 * and decides nothing: a test says what the server decided, with `setRide`, `setDuty` or `answer`.
 */
export function createMemoryBackend(clock) {
  const records = sampleRecords();
  const sockets = new Set();
  const calls = [];

  const tell = (type, data) =>
    sockets.forEach(socket => socket.onmessage?.({ data: JSON.stringify({ type, data }) }));
  const beat = () => tell('heartbeat', { serverTime: iso(clock.now()), isDetecting: true });
  const ride = () => ({ ...records.ride, window: records.window, serverTime: iso(clock.now()) });
  const duty = () => ({
    responder: records.responder,
    event: { ...records.event, ...records.window },
    assignment: records.assignment,
    isOver: records.isOver,
    serverTime: iso(clock.now()),
  });

  function setRide({ window = records.window, ...changes }) {
    Object.assign(records, {
      window,
      ride: { ...records.ride, ...changes, version: records.ride.version + 1 },
    });
    tell('state', ride());
    return ride();
  }

  function setDuty({ responder, ...changes }) {
    Object.assign(records, changes);
    Object.assign(records.responder, responder, { version: records.responder.version + 1 });
    tell('duty', duty());
    return duty();
  }

  const answers = plainAnswers({ records, ride, duty, setRide, setDuty }, clock);

  async function adapter(config) {
    const [name, route] = findRoute(config);
    const body = route.body ? route.body.parse(JSON.parse(config.data)) : config.data;
    const respond = (status, reply) => ({
      config,
      status,
      headers: {},
      data: route.text && status === 200 ? reply : JSON.stringify(reply),
    });
    calls.push({ name, body });
    try {
      return respond(route.reply || route.text ? 200 : 204, await answers[name](body, config));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, details } = error;
      throw new AxiosError(
        message,
        code,
        config,
        null,
        respond(status, { code, message, ...details }),
      );
    }
  }

  function openSocket() {
    const socket = {
      send: () => sockets.add(socket) && beat(),
      close: () => sockets.delete(socket),
    };
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  }

  return {
    server: { serverUrl: 'http://backend.invalid', adapter, openSocket },
    records,
    calls,
    ride,
    duty,
    setRide,
    setDuty,
    tell,
    beat,
    bodiesOf: name => calls.filter(call => call.name === name).map(call => call.body),
    /** From now on `answer(body)` answers the route. It throws an ApiError to refuse. */
    answer: (name, answer) => Object.assign(answers, { [name]: answer }),
  };
}
