import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotificationTarget, type NotificationTarget } from '../../core/notifications/notifier';
import {
  getBriefInstant,
  getLocalTimeOfDay,
  needsPolling,
  preferencesValue,
} from '../../core/notifications/preferences';
import { useAreaActions } from '../area';
import { useOpenArticle } from '../news/openArticle';
import { useServices } from '../services';
import { useStoredValue } from '../storedValue';
import { useNotificationPermission } from './permission';
import { useNotificationSync, usePrimaryArea } from './preferences';

function logSystemError(error: unknown): void {
  console.warn('A call to the notification system failed', error);
}

/** Keeps the channel names, the reminder and the background task in line with the preferences. */
function useSystemSchedules(): void {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const { isGranted } = useNotificationPermission();
  const { preferences } = useStoredValue(preferencesValue);
  const { dailyBrief, briefTime } = preferences;
  const shouldPoll = needsPolling(preferences);

  useEffect(() => {
    if (isGranted)
      notifier.setChannelNames((channel) => t(`channels.${channel}`)).catch(logSystemError);
  }, [isGranted, notifier, t]);

  useEffect(() => {
    notifier.setBackgroundPolling(shouldPoll).catch(logSystemError);
  }, [notifier, shouldPoll]);

  useEffect(() => {
    if (isGranted === undefined) return;
    const update =
      isGranted && dailyBrief
        ? notifier.scheduleReminder(
            {
              channel: 'dailyBrief',
              title: t('reminder.title'),
              body: t('reminder.body'),
              target: { screen: 'brief' },
            },
            getLocalTimeOfDay(getBriefInstant(briefTime, Date.now())),
          )
        : notifier.cancelReminder();
    update.catch(logSystemError);
  }, [briefTime, dailyBrief, isGranted, notifier, t]);
}

function useTapNavigation(): void {
  const { notifier } = useServices();
  const router = useRouter();
  const queryClient = useQueryClient();
  const primaryArea = usePrimaryArea();
  const { selectArea } = useAreaActions();
  const openArticle = useOpenArticle();

  const openTarget = useEffectEvent(({ screen, article, postId }: NotificationTarget) => {
    selectArea(primaryArea);
    if (screen === 'home') void queryClient.invalidateQueries({ queryKey: ['list_city_notices'] });
    const path = { home: '/', news: '/news', brief: '/brief', post: `/posts/${postId}` }[screen];
    const isTab = screen === 'home' || screen === 'news';
    // From a stack screen, `navigate` would push a second set of tabs.
    if (isTab && router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);
    if (article) openArticle(article);
  });

  useEffect(
    () =>
      notifier.subscribeToTaps((data) => {
        if (isNotificationTarget(data)) openTarget(data);
      }),
    [notifier],
  );
}

/** Everything that notifications need while a user is signed in. Call it once. */
export function useNotificationLifecycle(): void {
  useNotificationSync();
  useSystemSchedules();
  useTapNavigation();
}
