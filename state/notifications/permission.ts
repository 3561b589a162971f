import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services';

export interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  /** Shows the system prompt if it still can, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
}

/** The system permission, read again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.hasPermission(),
    staleTime: 0,
  });

  async function requestPermission() {
    await notifier.setChannelNames((channel) => t(`channels.${channel}`));
    const isNowGranted = await notifier.requestPermission();
    await refetch();
    return isNowGranted;
  }

  return { isGranted, requestPermission };
}
