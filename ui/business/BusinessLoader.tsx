import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyBusiness, type MyBusiness } from '../../state/business/myBusiness';
import { useErrorMessage } from '../../state/errorMessage';
import { LoadingCard } from '../Placeholder';
import { Screen } from '../Screen';
import { ErrorCard } from '../StateCard';
import { BackTopBar } from '../TopBar';

interface BusinessLoaderProps {
  children: (data: MyBusiness, query: ReturnType<typeof useMyBusiness>) => ReactNode;
}

/** Renders the loading or error screen until the owner's business, saved or fetched, is known. */
export function BusinessLoader({ children }: BusinessLoaderProps) {
  const { t } = useTranslation('business');
  const getErrorMessage = useErrorMessage();
  const query = useMyBusiness();
  if (query.data) return children(query.data, query);

  return (
    <Screen header={<BackTopBar title={t('title')} />}>
      {query.isError ? (
        <ErrorCard
          title={t('loadFailed')}
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      ) : (
        <LoadingCard rowCount={3} />
      )}
    </Screen>
  );
}
