import { useTranslation } from 'react-i18next';

import { hiddenSourcesValue } from '../../core/news/preferences';
import { useIsRead, useReadActions } from '../../state/news/readState';
import { useStoredList } from '../../state/news/storedList';
import { useShareText } from '../../state/share';
import { useToast } from '../../state/toast';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import type { HeadlineSelection } from './HeadlineRow';

interface HeadlineSheetProps extends HeadlineSelection {
  visible: boolean;
  onDismiss: () => void;
}

/** What a long press on a headline offers. */
export function HeadlineSheet({ headline, reports, visible, onDismiss }: HeadlineSheetProps) {
  const { t } = useTranslation(['news', 'common']);
  const shareText = useShareText();
  const { markRead, markUnread } = useReadActions();
  const hiddenSources = useStoredList(hiddenSourcesValue);
  const isRead = useIsRead(reports);
  const showToast = useToast();
  const { title, link, sourceName: source } = headline;

  function toggleRead() {
    if (isRead) markUnread(reports);
    else markRead(headline);
    onDismiss();
  }

  function hideSource() {
    hiddenSources.add(source);
    onDismiss();
    showToast(t('sourceHidden', { source }), {
      label: t('undo'),
      onPress: () => hiddenSources.remove(source),
    });
  }

  return (
    <Sheet visible={visible} title={title} subtitle={source} padded={false} onDismiss={onDismiss}>
      <Row
        icon="shareNetwork"
        label={t('common:share')}
        trailing={null}
        // iOS cannot present the share sheet from a modal that is closing.
        onPress={() => void shareText(title, `${title}\n${link}`).then(onDismiss)}
      />
      <Row
        icon="checkCircle"
        label={t(isRead ? 'markUnread' : 'markRead')}
        trailing={null}
        onPress={toggleRead}
      />
      <Row
        icon="eyeSlash"
        label={t('hideSource', { source })}
        hint={t('hideSourceHint')}
        trailing={null}
        onPress={hideSource}
      />
    </Sheet>
  );
}
