import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getAreaStorageKey } from '../../core/area';
import type { CityNotice } from '../../core/notifications/notices';
import type { CityTopic, NoticePayload } from '../../core/notifications/pushGateway';
import { selectUnexpired } from '../../core/notifications/selection';
import { MINUTE_MS } from '../../core/time';
import { useArea } from '../area';
import { useNow } from '../now';
import { useApiQuery } from '../queries';
import { useServices } from '../services';
import { useApi } from '../session';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** The active notices of the city on screen. */
export function useCityNotices(): CityNotice[] {
  const area = useArea();
  const { data: notices = [] } = useApiQuery(
    'list_city_notices',
    { query: { city: area.city, state: area.state } },
    {
      storageKey: getAreaStorageKey(area, 'notices'),
      staleTime: 0,
      refetchInterval: REFRESH_INTERVAL_MS,
    },
  );
  return selectUnexpired(notices, useNow());
}

function useInvalidateNotices(): () => void {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: ['list_active_notices'] });
    void queryClient.invalidateQueries({ queryKey: ['list_city_notices'] });
  };
}

export function useSendNotice() {
  const gateway = useServices().createPushGateway(useApi());
  return useMutation({
    mutationFn: ({ topic, payload }: { topic: CityTopic; payload: NoticePayload }) =>
      gateway.send(topic, payload),
    onSettled: useInvalidateNotices(),
  });
}

export function useWithdrawNotice() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) => api.call('withdraw_notice', { path: { id } }),
    onSettled: useInvalidateNotices(),
  });
}
