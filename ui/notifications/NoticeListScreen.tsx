import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../core/api/types';
import { getDisplayNames } from '../../core/area';
import { useErrorMessage } from '../../state/errorMessage';
import { useLanguage } from '../../state/language';
import { useIsOffline } from '../../state/network';
import { useWithdrawNotice } from '../../state/notifications/notices';
import { useApiQuery } from '../../state/queries';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Notice } from '../Notice';
import { LoadingCard } from '../Placeholder';
import { Screen } from '../Screen';
import { EmptyCard, ErrorCard } from '../StateCard';
import { BackTopBar } from '../TopBar';
import { NoticeCard } from './NoticeCard';

function WithdrawDialog({ noticeId, onClose }: { noticeId: string; onClose: () => void }) {
  const { t } = useTranslation('notices');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const withdrawal = useWithdrawNotice();

  function handleSuccess() {
    onClose();
    showToast(t('withdraw.done'));
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('withdraw.title')}
      message={t('withdraw.message')}
      confirmLabel={t('withdraw.label')}
      loading={withdrawal.isPending}
      onConfirm={() => withdrawal.mutate(noticeId, { onSuccess: handleSuccess })}
      onDismiss={onClose}
    >
      {withdrawal.error && <Notice tone="danger" message={getErrorMessage(withdrawal.error)} />}
    </ConfirmDialog>
  );
}

/** The active notices of all cities, for moderators. */
export function NoticeListScreen() {
  const { t } = useTranslation('notices');
  const router = useRouter();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const query = useApiQuery('list_active_notices', {}, { staleTime: 0 });
  const [withdrawingId, setWithdrawingId] = useState<string | null>(null);

  function renderNotice({ notice, ...hindiNames }: Schemas['ManagedNotice']) {
    const { city, state } = getDisplayNames({ ...notice, ...hindiNames, label: '' }, language);
    return (
      <NoticeCard
        key={notice.id}
        notice={notice}
        title={`${city}, ${state}`}
        texts={[notice.textEn, notice.textHi].filter((text) => text !== null)}
        action={
          <Button
            compact
            variant="outlined"
            label={t('withdraw.label')}
            disabled={isOffline}
            onPress={() => setWithdrawingId(notice.id)}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={<BackTopBar title={t('title')} caption={t('caption')} />}
      footer={
        <Button
          icon="plus"
          label={t('compose')}
          onPress={() => router.push('/moderation/new-notice')}
        />
      }
      onRefresh={query.refetch}
    >
      {isOffline && <Notice icon="cloudSlash" message={t('offline')} />}
      {query.isPending && <LoadingCard rowCount={2} />}
      {query.isError && (
        <ErrorCard onRetry={() => void query.refetch()} retrying={query.isFetching} />
      )}
      {query.isSuccess && query.data.length === 0 && (
        <EmptyCard icon="megaphone" title={t('empty.title')} message={t('empty.message')} />
      )}
      {query.data?.map(renderNotice)}
      {withdrawingId && (
        <WithdrawDialog noticeId={withdrawingId} onClose={() => setWithdrawingId(null)} />
      )}
    </Screen>
  );
}
