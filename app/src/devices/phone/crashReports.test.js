import * as Sentry from '@sentry/react-native';
import { crashReports, startCrashReports } from './crashReports.js';

jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.lanterne',
  getVersion: () => '1.0.0',
  getBuildNumber: () => '4',
}));

const PRIVATE = {
  name: 'Min Lee',
  phone: '+15550100199',
  lat: '37.52141',
  lon: '127.64082',
  eventCode: 'K7M4QX',
  token: 'q8Zr2LmW0pXv7TnB4sKd',
};
const WORDS = Object.values(PRIVATE).join(' ');

async function sentFor(thrown) {
  fetch.mockClear();
  crashReports.report(thrown);
  await Sentry.flush();
  return fetch.mock.calls.map(([, { body }]) => body).join('\n');
}

const leaksIn = report => Object.values(PRIVATE).filter(secret => report.includes(secret));

beforeAll(() => {
  // A debug build asks Metro about each stack before it reports.
  global.__DEV__ = false;
  jest.spyOn(global, 'fetch').mockImplementation(async () => new Response('{}'));
  startCrashReports('https://key@sentry.example.org/1');
});
afterAll(() => Sentry.close());

test('a report tells the kind of error, where it arose and in which release', async () => {
  const sent = await sentFor(new RangeError('Out of range'));

  const { exception, release } = JSON.parse(sent.split('\n').at(-1));
  expect(release).toBe('app.lanterne@1.0.0+4');
  expect(exception.values[0].type).toBe('RangeError');
  expect(exception.values[0].stacktrace.frames.at(-1)).toMatchObject({
    filename: 'app:///crashReports.test.js',
    lineno: expect.any(Number),
  });
});

test.each([
  ['its message', new Error(WORDS)],
  ['its cause', new Error('Upload failed', { cause: new TypeError(WORDS) })],
  ['a request that it carries', Object.assign(new Error('Refused'), { config: { data: PRIVATE } })],
  [
    'a later line of its message',
    new Error(`Bad fix\n    at ${WORDS} (https://hq.example.org/guardian/${PRIVATE.token}:1:1)`),
  ],
  ['a thrown object', PRIVATE],
  ['a thrown string', WORDS],
])(
  'a report holds no name, phone number, position, code or token from %s',
  async (_where, thrown) => {
    const sent = await sentFor(thrown);

    expect(sent).toContain('"exception"');
    expect(leaksIn(sent)).toEqual([]);
  },
);

test('a report holds nothing that was noted before the error', async () => {
  Sentry.addBreadcrumb({ message: WORDS });
  Sentry.setUser({ username: PRIVATE.name });
  Sentry.setContext('ride', PRIVATE);

  const sent = await sentFor(new SyntaxError('Unexpected token'));

  expect(sent).toContain('SyntaxError');
  expect(leaksIn(sent)).toEqual([]);
});

test('a report that cannot be sent is dropped, not kept for later', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  expect(await sentFor(new EvalError('Offline'))).toContain('EvalError');

  const later = await sentFor(new URIError('Online again'));

  expect(later).toContain('URIError');
  expect(later).not.toContain('EvalError');
});
