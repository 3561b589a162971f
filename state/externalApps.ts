import { openURL } from 'expo-linking';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Point } from '../core/geo';
import { formatPhone } from '../core/phone';
import { useToast } from './toast';

function useUrlOpener(): (url: string, failureMessage: string) => void {
  const showToast = useToast();
  return useCallback(
    (url, failureMessage) => void openURL(url).catch(() => showToast(failureMessage)),
    [showToast],
  );
}

/** Returns a function that opens the dialler with a normalized number. */
export function useDialler(): (phone: string) => void {
  const { t } = useTranslation();
  const openUrl = useUrlOpener();
  return (phone) => openUrl(`tel:${phone}`, t('noDialler', { phone: formatPhone(phone) }));
}

/** Returns a function that opens the email app with a new message to an address. */
export function useEmailApp(): (email: string) => void {
  const { t } = useTranslation('legal');
  const openUrl = useUrlOpener();
  return (email) => openUrl(`mailto:${email}`, t('noMailApp', { email }));
}

export interface MapsApp {
  showPlace(point: Point, name: string): void;
  /** Searches around the position that the maps app finds itself, so ours stays on the phone. */
  searchNearby(text: string): void;
}

export function useMapsApp(): MapsApp {
  const { t } = useTranslation();
  const openUrl = useUrlOpener();
  const openMaps = (urls: { ios: string; default: string }) =>
    openUrl(Platform.select(urls), t('noMapsApp'));
  return {
    showPlace({ lat, lon }, name) {
      // Parentheses delimit the label of a geo: URL.
      const label = encodeURIComponent(name.replace(/[()]/g, ''));
      openMaps({
        ios: `maps://?ll=${lat},${lon}&q=${label}`,
        default: `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
      });
    },
    searchNearby(text) {
      const query = encodeURIComponent(text);
      openMaps({ ios: `maps://?q=${query}`, default: `geo:0,0?q=${query}` });
    },
  };
}
