import { readSettings } from './settings.js';

test('a server address loses its trailing slash and spaces', () => {
  expect(readSettings({ SERVER_URL: 'https://hq.example.org/ ' }).serverUrl).toBe(
    'https://hq.example.org',
  );
});

test.each([undefined, '', 'hq.example.org', 'https://'])(
  'the address %j stops the app and names the setting',
  SERVER_URL => {
    expect(() => readSettings({ SERVER_URL })).toThrow('Set SERVER_URL in app/.env');
  },
);
