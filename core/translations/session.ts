import { defineTranslations } from './defineTranslations';

export const session = defineTranslations({
  en: {
    ended: {
      expired: 'You were signed out. Please sign in again.',
      deleted: 'Your account has been deleted.',
    },
    storageFailed: 'Couldn’t save this on your phone. Free up some space and try again.',
    errors: {
      connection: 'No connection. Check your internet and try again.',
      rateLimited: 'Too many tries. Wait a minute and try again.',
      server: 'Something went wrong on our side. Please try again.',
    },
    crash: { title: 'Something went wrong', message: 'Your saved content is safe.' },
  },
  hi: {
    ended: {
      expired: 'आप साइन आउट हो गए हैं। फिर से साइन इन करें।',
      deleted: 'आपका अकाउंट डिलीट हो गया है।',
    },
    storageFailed: 'फ़ोन में सेव नहीं हो पाया। थोड़ी जगह ख़ाली करके फिर कोशिश करें।',
    errors: {
      connection: 'कनेक्शन नहीं है। इंटरनेट देखकर फिर कोशिश करें।',
      rateLimited: 'बहुत बार कोशिश हो गई। एक मिनट रुककर फिर करें।',
      server: 'हमारी तरफ़ कुछ गड़बड़ हो गई। फिर कोशिश करें।',
    },
    crash: { title: 'कुछ गड़बड़ हो गई', message: 'आपकी सेव की हुई जानकारी सुरक्षित है।' },
  },
});
