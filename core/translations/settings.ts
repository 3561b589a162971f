import { defineTranslations } from './defineTranslations';

// Each language is named in itself, so that a reader can find theirs from the other.
const languageNames = { en: 'English', hi: 'हिंदी' } as const;

export const settings = defineTranslations({
  en: {
    groups: {
      general: 'General',
      news: 'News',
      posts: 'Events & Deals',
      about: 'About',
      account: 'Account',
    },
    language: 'Language',
    languageNames,
    area: 'Area',
    appearance: 'Appearance',
    appearances: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      message: 'Your saved areas and offline content will be removed from this phone.',
    },
  },
  hi: {
    groups: {
      general: 'सामान्य',
      news: 'ख़बरें',
      posts: 'इवेंट और ऑफ़र',
      about: 'ऐप के बारे में',
      account: 'अकाउंट',
    },
    language: 'भाषा',
    languageNames,
    area: 'इलाक़ा',
    appearance: 'थीम',
    appearances: { system: 'फ़ोन जैसी', light: 'लाइट', dark: 'डार्क' },
    signOut: {
      label: 'साइन आउट करें',
      title: 'साइन आउट करें?',
      message: 'आपके सेव किए इलाक़े और ऑफ़लाइन जानकारी इस फ़ोन से हट जाएगी।',
    },
  },
});
