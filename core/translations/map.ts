import { defineTranslations } from './defineTranslations';

export const map = defineTranslations({
  en: { unavailable: 'Couldn’t show the map. Directions still work.' },
  hi: { unavailable: 'नक्शा नहीं दिख पाया। रास्ता फिर भी देख सकते हैं।' },
});
