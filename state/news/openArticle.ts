import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import type { Headline } from '../../core/news/stories';
import { useAppTheme } from '../../theme';
import { useToast } from '../toast';
import { useReadActions } from './readState';

/** Returns a function that opens an article in the in-app browser and marks it as read. */
export function useOpenArticle(): (article: Pick<Headline, 'id' | 'link'>) => void {
  const { t } = useTranslation('news');
  const { palette } = useAppTheme();
  const { markRead } = useReadActions();
  const showToast = useToast();

  return (article) => {
    markRead(article);
    const colors = { toolbarColor: palette.page, controlsColor: palette.accent };
    openBrowserAsync(article.link, colors).catch((error: unknown) => {
      console.warn('The in-app browser did not open', error);
      showToast(t('openFailed'));
    });
  };
}
