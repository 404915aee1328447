import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {createPushService} from './push';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const notification = {title: 'Check in', body: 'How was today?'};
const tapMessage = {kind: 'reminder', ...notification, wasOpened: true};

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  jest.mocked(notifee[source]).mock.lastCall?.[0]({type, detail: {notification}});
}

function subscribeListener(push = createPushService()) {
  const listener = jest.fn();
  return {listener, unsubscribe: push.onMessage(listener)};
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

describe('getPermission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorizationStatus %i to %s', async (authorizationStatus, expected) => {
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValueOnce({authorizationStatus} as NotificationSettings);

    expect(await createPushService().getPermission()).toBe(expected);
  });

  it('reports a blocked reminder channel as denied', async () => {
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

    expect(await createPushService().getPermission()).toBe('denied');
  });
});

describe('onMessage', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a tap from %s', source => {
    const {listener} = subscribeListener();

    emitEvent(source, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[tapMessage]]);
  });

  it('reports a delivery in the foreground as not opened', () => {
    const {listener} = subscribeListener();

    emitEvent('onForegroundEvent', EventType.DELIVERED);

    expect(listener.mock.calls).toEqual([[{...tapMessage, wasOpened: false}]]);
  });

  it('ignores a delivery in the background', () => {
    const {listener} = subscribeListener();

    emitEvent('onBackgroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app to the first listener only', async () => {
    const launchTap = Promise.resolve({notification, pressAction: {id: 'default'}});
    jest.mocked(notifee.getInitialNotification).mockReturnValueOnce(launchTap);
    const push = createPushService();
    await launchTap;

    expect(subscribeListener(push).listener.mock.calls).toEqual([[tapMessage]]);
    expect(subscribeListener(push).listener).not.toHaveBeenCalled();
  });

  it('stops calling a removed listener', () => {
    const {listener, unsubscribe} = subscribeListener();

    unsubscribe();
    emitEvent('onForegroundEvent', EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
