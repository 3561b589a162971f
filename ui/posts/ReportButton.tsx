import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getProblem } from '../../core/api/problem';
import { REPORT_REASONS, type Post, type ReportReason } from '../../core/posts';
import { useErrorMessage } from '../../state/errorMessage';
import { useBusinessBlock } from '../../state/posts/blockedBusinesses';
import { useReportPost } from '../../state/posts/postDetail';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RoundButton } from '../RoundButton';
import { CheckRow } from '../Row';
import { Sheet } from '../Sheet';
import { useGoBack } from '../TopBar';

function ReportSheet({ post, onClose }: { post: Post; onClose: () => void }) {
  const { t } = useTranslation('posts');
  const showToast = useToast();
  const goBack = useGoBack();
  const getErrorMessage = useErrorMessage();
  const [reason, setReason] = useState<ReportReason>();
  const report = useReportPost(post.id);
  const block = useBusinessBlock('block_business');
  const error = report.error ?? block.error;
  const isLimitReached = getProblem(error)?.code === 'report_limit_reached';

  function handleReported() {
    onClose();
    showToast(t('report.sent'));
  }

  function handleBlocked() {
    onClose();
    goBack();
    showToast(t('block.done', { business: post.businessName }));
  }

  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          message={isLimitReached ? t('report.limitReached') : getErrorMessage(error)}
        />
      )}
      {!post.isReported && (
        <Button
          label={t('report.submit')}
          disabled={!reason}
          loading={report.isPending}
          onPress={() => reason && report.mutate(reason, { onSuccess: handleReported })}
        />
      )}
      <Button
        variant="outlined"
        icon="prohibit"
        label={t('block.action')}
        loading={block.isPending}
        onPress={() => block.mutate(post.businessId, { onSuccess: handleBlocked })}
      />
    </>
  );

  return (
    <Sheet
      visible
      padded={false}
      title={t(post.isReported ? 'report.alreadySent' : 'report.title')}
      subtitle={t('report.subtitle')}
      footer={footer}
      onDismiss={onClose}
    >
      {!post.isReported &&
        REPORT_REASONS.map((value) => (
          <CheckRow
            key={value}
            label={t(`reportReasons.${value}`)}
            checked={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
    </Sheet>
  );
}

/** Opens the sheet for reporting `post` or blocking its business. */
export function ReportButton({ post }: { post: Post }) {
  const { t } = useTranslation('posts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton icon="flag" label={t('report.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <ReportSheet post={post} onClose={() => setIsOpen(false)} />}
    </>
  );
}
