import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { nativeNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOTIFICATION = { id: 'batch-1', title: 'Batch finished', body: '3 sent' };

async function showAndReadNotification() {
  await nativeNotifications.showNotification(NOTIFICATION);
  return notifee.displayNotification.mock.lastCall[0];
}

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('the status %s counts as permission: %s', async (statusName, expected) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await nativeNotifications.requestPermission()).toBe(expected);
});

test('a notification is posted to a channel that exists', async () => {
  notifee.createChannel.mockResolvedValue('created-channel');

  expect(await showAndReadNotification()).toMatchObject({
    ...NOTIFICATION,
    android: { channelId: 'created-channel' },
  });
});

test('pressing a notification opens the app on Android', async () => {
  const { android } = await showAndReadNotification();

  expect(android.pressAction).toEqual({ id: 'default' });
});
