import { useTranslation } from 'react-i18next';

import { hasStatus, isConnectionError } from '../core/http';

/** Returns a function that words a failed request for the user, by its general cause. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('session');
  return (error) => {
    if (isConnectionError(error)) return t('errors.connection');
    return t(hasStatus(error, 429) ? 'errors.rateLimited' : 'errors.server');
  };
}
