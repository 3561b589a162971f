import { defineTranslations } from './defineTranslations';

const sharedByLanguages = {
  wordmark: { latin: 'Aaspaas', devanagari: 'आसपास' },
  languageCodes: { en: 'EN', hi: 'हिं' },
} as const;

export const welcome = defineTranslations({
  en: {
    ...sharedByLanguages,
    promise: 'News from <accent>your lane</accent>, not the whole nation.',
    description: 'Local stories, weather, events and emergency numbers for where you live.',
    signIn: 'Continue with Google',
    signInFailed: 'Couldn’t sign in. Please try again.',
    assurance: 'Free to use. No ads in your news.',
    emergency: 'Emergency numbers',
    privacy: 'Privacy policy',
    samples: {
      news: { title: 'Water back by 4 pm', caption: 'Your neighbourhood' },
      weather: { title: '16° now', caption: 'Feels 15°' },
      event: { title: 'Kite festival', caption: '1.1 km away' },
      emergency: { title: 'Nearest hospital', caption: 'One tap to call' },
    },
  },
  hi: {
    ...sharedByLanguages,
    promise: 'पूरे देश की नहीं, <accent>आपकी गली</accent> की ख़बरें।',
    description: 'आपके इलाक़े की ख़बरें, मौसम, इवेंट और इमरजेंसी नंबर, सब एक जगह।',
    signIn: 'Google से जारी रखें',
    signInFailed: 'साइन इन नहीं हो पाया। फिर कोशिश करें।',
    assurance: 'बिल्कुल मुफ़्त। ख़बरों में कोई विज्ञापन नहीं।',
    emergency: 'इमरजेंसी नंबर',
    privacy: 'प्राइवेसी पॉलिसी',
    samples: {
      news: { title: '4 बजे तक आएगा पानी', caption: 'आपका मोहल्ला' },
      weather: { title: 'अभी 16°', caption: 'महसूस 15°' },
      event: { title: 'पतंग उत्सव', caption: '1.1 किमी दूर' },
      emergency: { title: 'सबसे पास का अस्पताल', caption: 'एक टैप में कॉल' },
    },
  },
});
