import { startPhone } from './testing/Native/startPhone';

function permissionsAnswering(answer) {
  const RNPermissions = {
    check: jest.fn(answer),
    request: jest.fn(answer),
    openSettings: jest.fn(answer),
  };
  startPhone('ios', { RNPermissions });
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
  expect(RNPermissions.request).toHaveBeenCalledWith(
    'ios.permission.MICROPHONE',
  );
});

test('a native failure leaves the player free to try again', async () => {
  const { RNPermissions, requestMicrophone, openSettings } =
    permissionsAnswering(() => Promise.reject(new Error('No activity')));

  expect(await requestMicrophone()).toBe('denied');
  await openSettings();
  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});
