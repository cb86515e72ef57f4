import { launchLocation, STATUS } from '../test/location.js';
import { nativeError } from '../test/phone.js';

const FIRST_STATUS = { android: STATUS.denied, ios: STATUS.notDetermined };

/** A phone that has not been asked yet, whose owner will give these answers in turn. */
async function launchUnasked(os, answers) {
  const phone = await launchLocation(os, { provider: { status: FIRST_STATUS[os] } });
  const questions = [];
  phone.native.requestPermission.mockImplementation(async () => {
    phone.provider.status = answers[questions.length];
    questions.push(phone.state.locationAuthorizationRequest);
    if (phone.provider.status === STATUS.denied) throw nativeError(String(STATUS.denied));
    return phone.provider.status;
  });
  return { ...phone, questions };
}

test.each([
  ['ios', 'always', {}],
  ['ios', 'while_in_use', { provider: { status: STATUS.whenInUse } }],
  ['ios', 'approximate', { provider: { accuracyAuthorization: 1 } }],
  ['ios', 'denied', { provider: { status: STATUS.denied } }],
  ['ios', 'off', { provider: { enabled: false, status: STATUS.denied } }],
  ['ios', 'unasked', { provider: { status: STATUS.notDetermined } }],
  ['android', 'always', {}],
  ['android', 'approximate', { isPrecise: false }],
  ['android', 'off', { provider: { enabled: false } }],
  ['android', 'unasked', { provider: { status: STATUS.denied } }],
])('%s reads as %s', async (os, expected, given) => {
  const { location } = await launchLocation(os, given);

  expect(await location.permission()).toBe(expected);
});

describe.each(['android', 'ios'])('asking on %s', os => {
  test('asks for while in use, then for always', async () => {
    const { location, questions } = await launchUnasked(os, [STATUS.whenInUse, STATUS.always]);

    expect(await location.askPermission()).toBe('always');
    expect(questions).toEqual(['WhenInUse', 'Always']);
  });

  test('takes no position', async () => {
    const { location, native, fused } = await launchUnasked(os, [STATUS.whenInUse, STATUS.always]);

    await location.askPermission();

    for (const call of [native.start, native.getCurrentPosition, fused.getCurrentPosition]) {
      expect(call).not.toHaveBeenCalled();
    }
  });

  test('ends at a refusal, which is an answer and no error', async () => {
    const { location, questions } = await launchUnasked(os, [STATUS.denied]);

    expect(await location.askPermission()).toBe('denied');
    expect(questions).toEqual(['WhenInUse']);
  });
});

test("an iPhone's precise location must come from Settings, since a grant in the app lapses", async () => {
  const { location, native, provider } = await launchLocation('ios', {
    provider: { accuracyAuthorization: 1 },
  });
  native.requestTemporaryFullAccuracy.mockImplementation(async () => {
    provider.accuracyAuthorization = 0;
  });

  expect(await location.askPermission()).toBe('approximate');
});

test("with location switched off, Android opens the phone's page that has the switch", async () => {
  const { location, reactNative } = await launchLocation('android', {
    provider: { enabled: false },
  });
  reactNative.Linking.sendIntent.mockResolvedValue();

  await location.openSettings();

  expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test('a revoked permission is told once, however often the system repeats it', async () => {
  const { provider, emit, heard } = await launchLocation('ios');
  provider.status = STATUS.denied;

  await emit('providerchange', provider);
  await emit('providerchange', provider);

  expect(heard.permissions).toEqual(['denied']);
});

test.each(['android', 'ios'])('%s notices a change made in Settings on return', async os => {
  const { provider, moveApp, heard } = await launchLocation(os);
  provider.status = STATUS.whenInUse;

  await moveApp('active');

  expect(heard.permissions).toEqual(['while_in_use']);
});
