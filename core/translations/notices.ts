import { defineTranslations } from './defineTranslations';

export const notices = defineTranslations({
  en: {
    title: 'City notices',
    caption: 'Urgent updates for a whole city',
    until: 'Until {{time}}',
    empty: {
      title: 'No active notices',
      message: 'Send one for a water cut, a closed road or a weather warning.',
    },
    compose: 'New notice',
    changeCity: 'Change',
    cityHint: 'A notice goes to the whole city that the place is in.',
    chooseCity: 'Choose a city',
    textEn: 'Message in English',
    textHi: 'Message in Hindi',
    textHint: 'Write both if you can. With only one, everyone gets that one.',
    duration: 'Show for',
    hours: '{{hours}} hours',
    textRequired: 'Write the message in at least one language.',
    offline: 'You’re offline. Connect to send or withdraw a notice.',
    send: {
      label: 'Send notice',
      title: 'Send to everyone in {{city}}?',
      message:
        'It shows on Home at once. People who turned on Breaking also get an alert, which can take a few hours.',
      confirm: 'Send',
      done: 'Notice sent.',
    },
    withdraw: {
      label: 'Withdraw',
      title: 'Withdraw this notice?',
      message:
        'It leaves Home, and nobody else gets the alert. Alerts that have already arrived stay.',
      done: 'Notice withdrawn.',
    },
  },
  hi: {
    title: 'शहर की सूचनाएँ',
    caption: 'पूरे शहर के लिए ज़रूरी जानकारी',
    until: '{{time}} तक',
    empty: {
      title: 'अभी कोई सूचना चालू नहीं है',
      message: 'पानी की कटौती, बंद रास्ते या मौसम की चेतावनी के लिए सूचना भेजें।',
    },
    compose: 'नई सूचना',
    changeCity: 'बदलें',
    cityHint: 'सूचना उस पूरे शहर में जाती है जिसमें यह जगह है।',
    chooseCity: 'शहर चुनें',
    textEn: 'अंग्रेज़ी में संदेश',
    textHi: 'हिंदी में संदेश',
    textHint: 'हो सके तो दोनों लिखें। एक ही लिखेंगे तो सबको वही मिलेगा।',
    duration: 'कितनी देर दिखाएँ',
    hours: '{{hours}} घंटे',
    textRequired: 'कम से कम एक भाषा में संदेश लिखें।',
    offline: 'आप ऑफ़लाइन हैं। सूचना भेजने या वापस लेने के लिए इंटरनेट चाहिए।',
    send: {
      label: 'सूचना भेजें',
      title: '{{city}} में सबको भेजें?',
      message:
        'यह तुरंत होम पर दिखेगी। जिन्होंने ब्रेकिंग चालू किया है उन्हें अलर्ट भी मिलेगा, जिसमें कुछ घंटे लग सकते हैं।',
      confirm: 'भेजें',
      done: 'सूचना भेज दी गई।',
    },
    withdraw: {
      label: 'वापस लें',
      title: 'यह सूचना वापस लें?',
      message: 'यह होम से हट जाएगी और अब किसी को इसका अलर्ट नहीं जाएगा। जो अलर्ट पहुँच चुके हैं, वे रहेंगे।',
      done: 'सूचना वापस ले ली गई।',
    },
  },
});
