import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from './toast';

/** Returns a function that opens the phone's share sheet. It never rejects; a failure is a toast. */
export function useShareText(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (title, message) => {
    try {
      await Share.share({ title, message });
    } catch (error) {
      console.warn('The share sheet did not open', error);
      showToast(t('shareFailed'));
    }
  };
}
