import { useQuery } from '@tanstack/react-query';

import { deletionPendingValue, userValue } from '../core/account';
import { useLanguage } from './language';
import { useServices } from './services';
import { useApi } from './session';

/** Keeps the stored user (and so the role) current, and the server's copy of the language. */
export function useAccountSync(): void {
  const api = useApi();
  const language = useLanguage();
  const { storage } = useServices();

  useQuery({
    queryKey: ['account', language],
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const wasDeletionPending = storage.read(deletionPendingValue);
      const serverUser = await api.call('get_me', {}, { signal });
      const user =
        serverUser.language === language
          ? serverUser
          : await api.call('update_me', { body: { language } }, { signal });
      if (signal.aborted) return user;
      await storage.write(userValue, user);
      // The account still exists, so the earlier deletion request never arrived.
      if (wasDeletionPending) await storage.write(deletionPendingValue, false);
      return user;
    },
  });
}
