import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../core/api/types';
import { useErrorMessage } from '../../state/errorMessage';
import { useBlockedBusinesses, useBusinessBlock } from '../../state/posts/blockedBusinesses';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { LoadingCard } from '../Placeholder';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { EmptyCard, ErrorCard } from '../StateCard';
import { BackTopBar } from '../TopBar';

function BlockedBusinessRow({ business }: { business: Schemas['BlockedBusiness'] }) {
  const { t } = useTranslation('posts');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const unblock = useBusinessBlock('unblock_business');
  const unblockButton = (
    <Button
      compact
      variant="outlined"
      label={t('block.unblock')}
      aria-label={t('block.unblockBusiness', { business: business.name })}
      loading={unblock.isPending}
      onPress={() =>
        unblock.mutate(business.id, { onError: (error) => showToast(getErrorMessage(error)) })
      }
    />
  );
  return <Row icon="storefront" label={business.name} trailing={unblockButton} />;
}

function BlockedBusinessList() {
  const { t } = useTranslation('posts');
  const getErrorMessage = useErrorMessage();
  const { data: businesses, error, isPending, refetch } = useBlockedBusinesses();
  if (isPending) return <LoadingCard />;
  if (!businesses)
    return <ErrorCard message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  if (businesses.length === 0) {
    return (
      <EmptyCard icon="prohibit" title={t('block.emptyTitle')} message={t('block.emptyMessage')} />
    );
  }
  return (
    <RowGroup>
      {businesses.map((business) => (
        <BlockedBusinessRow key={business.id} business={business} />
      ))}
    </RowGroup>
  );
}

export function BlockedBusinessesScreen() {
  const { t } = useTranslation('posts');
  return (
    <Screen header={<BackTopBar title={t('block.title')} />}>
      <BlockedBusinessList />
    </Screen>
  );
}
