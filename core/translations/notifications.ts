import { defineTranslations } from './defineTranslations';

export const notifications = defineTranslations({
  en: {
    title: 'Notifications',
    channels: { breaking: 'Breaking', dailyBrief: 'Daily brief', events: 'Events' },
    hints: {
      breaking: 'Urgent news and notices in {{city}}',
      dailyBrief: 'A reminder once a day',
      events: 'New events near {{area}}',
    },
    briefTime: 'Reminder time',
    indiaTime: 'India time',
    delayNote:
      'Breaking and event alerts can take from 15 minutes to a few hours to arrive. In an emergency, call 112.',
    permission: {
      missing: 'This phone needs your permission to show notifications.',
      allow: 'Allow',
      denied: 'Notifications for Aaspaas are turned off on this phone.',
      openSettings: 'Open settings',
      failed: 'Couldn’t reach this phone’s notification settings.',
    },
    syncFailed:
      'Your choices are saved on this phone. Alerts will come once we can reach the server.',
    titles: {
      notice: 'Notice for {{city}}',
      story: 'Breaking in {{city}}',
      event: 'New event {{distance}} away',
    },
    reminder: {
      title: 'Your daily brief',
      body: 'Today’s news, weather and events near you, in a minute.',
    },
  },
  hi: {
    title: 'नोटिफ़िकेशन',
    channels: { breaking: 'ब्रेकिंग', dailyBrief: 'आज का सार', events: 'इवेंट' },
    hints: {
      breaking: '{{city}} की ज़रूरी ख़बरें और सूचनाएँ',
      dailyBrief: 'दिन में एक बार याद दिलाएँ',
      events: '{{area}} के पास नए इवेंट',
    },
    briefTime: 'किस समय',
    indiaTime: 'भारत का समय',
    delayNote: 'ब्रेकिंग और इवेंट के अलर्ट आने में 15 मिनट से कुछ घंटे लग सकते हैं। इमरजेंसी में 112 पर कॉल करें।',
    permission: {
      missing: 'इस फ़ोन पर नोटिफ़िकेशन दिखाने के लिए आपकी इजाज़त चाहिए।',
      allow: 'इजाज़त दें',
      denied: 'इस फ़ोन में आसपास के नोटिफ़िकेशन बंद हैं।',
      openSettings: 'सेटिंग खोलें',
      failed: 'फ़ोन की नोटिफ़िकेशन सेटिंग नहीं खुल पाई।',
    },
    syncFailed: 'आपकी सेटिंग फ़ोन में सेव है। सर्वर से जुड़ते ही अलर्ट आने लगेंगे।',
    titles: {
      notice: '{{city}} के लिए सूचना',
      story: '{{city}} में ब्रेकिंग',
      event: '{{distance}} दूर नया इवेंट',
    },
    reminder: { title: 'आज का सार', body: 'आपके आसपास की ख़बरें, मौसम और इवेंट, एक मिनट में।' },
  },
});
