import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { userValue, type User } from '../core/account';
import type { ApiClient } from '../core/api/client';
import { SessionManager } from '../core/session';
import { useRequiredContext } from './context';
import { useServices } from './services';
import { useStoredValue } from './storedValue';
import { useToast } from './toast';
import { useTranslation } from 'react-i18next';

export interface Session {
  manager: SessionManager;
  /** Null while signed out. */
  api: ApiClient | null;
}

const SessionContext = createContext<Session | null>(null);

function clearImageCache(): void {
  Image.clearDiskCache().catch((error: unknown) =>
    console.warn('The image cache was not cleared', error),
  );
}

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { i18n } = useTranslation();
  const [api, setApi] = useState<ApiClient | null>();
  const [manager] = useState(
    () =>
      new SessionManager(services, {
        onChange: setApi,
        onEnd(reason) {
          queryClient.clear();
          if (reason !== 'expired') clearImageCache();
          if (reason !== 'signedOut') showToast(i18n.t(`session:ended.${reason}`));
        },
      }),
  );

  useEffect(() => void manager.restoreSession(), [manager]);

  const session = useMemo(() => (api === undefined ? null : { manager, api }), [manager, api]);
  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** The signed-in account's API client. Only for screens that the root navigator guards. */
export function useApi(): ApiClient {
  const { api } = useSession();
  if (api === null) throw new Error('useApi is called while signed out');
  return api;
}

/** The signed-in user, or null while signed out. */
export function useUser(): User | null {
  const user = useStoredValue(userValue);
  return useSession().api === null ? null : user;
}
