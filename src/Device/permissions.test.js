import { startPhone } from './testing/Native/startPhone';

const LIBRARY = '../../node_modules/react-native-permissions/dist/commonjs';

describe.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('on %s', (platform, permission) => {
  function permissionsAnswering(answer) {
    const RNPermissions = {
      check: jest.fn(answer),
      request: jest.fn(answer),
      openSettings: jest.fn(answer),
    };
    startPhone(platform, { RNPermissions });
    // Jest resolves every import to the library's iOS file.
    for (const name of ['methods', 'permissions']) {
      jest.doMock(`${LIBRARY}/${name}.ios.js`, () =>
        jest.requireActual(`${LIBRARY}/${name}.${platform}.js`),
      );
    }
    return { RNPermissions, ...require('./permissions') };
  }

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('the system’s "%s" is %s', async (result, status) => {
    const { RNPermissions, checkMicrophone, requestMicrophone } =
      permissionsAnswering(async () => result);

    expect(await checkMicrophone()).toBe(status);
    expect(RNPermissions.request).not.toHaveBeenCalled();
    expect(await requestMicrophone()).toBe(status);
    expect(RNPermissions.request).toHaveBeenCalledWith(permission);
  });

  test('a refusal for good is known until the settings are opened', async () => {
    const { RNPermissions, checkMicrophone, requestMicrophone, openSettings } =
      permissionsAnswering(async () => 'denied');
    RNPermissions.request.mockResolvedValue('blocked');

    await requestMicrophone();
    expect(await checkMicrophone()).toBe('blocked');
    await openSettings();
    expect(await checkMicrophone()).toBe('denied');
  });

  test('a native failure leaves the player free to try again', async () => {
    const { RNPermissions, requestMicrophone, openSettings } =
      permissionsAnswering(() => Promise.reject(new Error('No activity')));

    expect(await requestMicrophone()).toBe('denied');
    await openSettings();
    expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
  });
});
