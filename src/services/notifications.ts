import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { i18n } from '../i18n';
import { lightColors } from '../theme';
import type { NotificationService } from './types';

export const nativeNotifications: NotificationService = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async showNotification(notification) {
    const channelId = await notifee.createChannel({
      id: 'applications',
      name: i18n.t('common.notificationChannel'),
    });
    await notifee.displayNotification({
      ...notification,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        pressAction: { id: 'default' },
      },
    });
  },

  clearNotifications: () => notifee.cancelAllNotifications(),
};
