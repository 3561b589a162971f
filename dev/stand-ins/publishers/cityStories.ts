import type { StoryTemplate } from './storyTemplate';

/** Stories about a whole city. */
export const cityStories: StoryTemplate[] = [
  {
    en: {
      titles: [
        'Forty electric buses join six {city} routes',
        '{city} adds 40 electric buses on six routes',
        'Six routes in {city} get 40 new electric buses',
      ],
      summary: 'The air-conditioned buses will run every 12 minutes, with fares from ₹10.',
    },
    hi: {
      titles: [
        '{city} के छह रूटों पर दौड़ेंगी 40 नई ई-बसें',
        '{city} को मिलीं 40 ई-बसें, छह रूटों पर चलेंगी',
        'छह रूटों पर 40 नई ई-बसों से आसान होगा {city} का सफ़र',
      ],
      summary: 'एसी बसें हर 12 मिनट में मिलेंगी, किराया 10 रुपये से शुरू होगा।',
    },
  },
  {
    en: {
      titles: ['{city} civic body extends 10% house tax rebate to the end of the month'],
      summary: 'The rebate applies to online and counter payments. Offices will open on Sundays.',
    },
    hi: {
      titles: ['{city} में हाउस टैक्स पर 10% छूट अब महीने के आख़िर तक'],
      summary: 'छूट ऑनलाइन और काउंटर, दोनों पर मिलेगी। दफ़्तर रविवार को भी खुलेंगे।',
    },
  },
  {
    en: {
      titles: ['{city} district hospital doubles its free dialysis beds'],
      summary: 'The unit can now treat 48 patients a day, which should clear the waiting list.',
    },
    hi: {
      titles: ['{city} के ज़िला अस्पताल में मुफ़्त डायलिसिस के बेड दोगुने हुए'],
      summary: 'अब रोज़ 48 मरीज़ों का इलाज हो सकेगा और वेटिंग ख़त्म होने की उम्मीद है।',
    },
  },
  {
    en: {
      titles: ['Tomato and onion prices fall by a third in {city} markets'],
      summary: 'Wholesalers say that fresh arrivals will keep prices low for a fortnight.',
    },
    hi: {
      titles: ['{city} की मंडियों में टमाटर और प्याज़ एक तिहाई सस्ते'],
      summary: 'थोक व्यापारियों के मुताबिक नई आवक से दाम पंद्रह दिन कम रहेंगे।',
    },
  },
  {
    en: {
      titles: [
        '{city} book fair opens with 180 stalls and free entry',
        'Ten-day book fair begins in {city} with 180 stalls',
      ],
      summary: 'It runs for ten days, with poetry readings every evening.',
    },
    hi: {
      titles: [
        '{city} में 180 स्टॉल के साथ पुस्तक मेला शुरू, प्रवेश मुफ़्त',
        '{city} में दस दिन का पुस्तक मेला शुरू, लगे 180 स्टॉल',
      ],
      summary: 'मेला दस दिन चलेगा और हर शाम कविता पाठ होगा।',
    },
  },
  {
    en: {
      titles: ['Sixty government schools in {city} to get science labs'],
      summary: 'Each lab will serve Classes 6 to 8, and teachers will be trained first.',
    },
    hi: {
      titles: ['{city} के साठ सरकारी स्कूलों में बनेंगी विज्ञान प्रयोगशालाएं'],
      summary: 'लैब छठी से आठवीं के बच्चों के लिए होंगी। पहले शिक्षकों को ट्रेनिंग दी जाएगी।',
    },
  },
  {
    en: {
      titles: ['{city} railway station gets two lifts and a new waiting hall'],
      summary: 'Passengers in wheelchairs can now reach every platform without stairs.',
    },
    hi: {
      titles: ['{city} रेलवे स्टेशन पर दो लिफ्ट और नया वेटिंग हॉल शुरू'],
      summary: 'व्हीलचेयर वाले यात्री अब बिना सीढ़ी हर प्लेटफॉर्म तक पहुंच सकेंगे।',
    },
  },
  {
    en: {
      titles: ['Birth certificates in {city} can now be ordered online'],
      summary: 'Certificates will be issued within seven days and can be downloaded.',
    },
    hi: {
      titles: ['{city} में अब घर बैठे ऑनलाइन बनेगा जन्म प्रमाण पत्र'],
      summary: 'प्रमाण पत्र सात दिन में जारी होगा और डाउनलोड किया जा सकेगा।',
    },
  },
  {
    en: {
      titles: ['{city} girls lift the under-19 hockey trophy after a shoot-out'],
      summary: 'The goalkeeper saved three strokes in the final.',
    },
    hi: {
      titles: ['{city} की बेटियों ने शूटआउट में जीती अंडर-19 हॉकी ट्रॉफी'],
      summary: 'फ़ाइनल में गोलकीपर ने तीन गोल बचाए।',
    },
  },
  {
    en: {
      titles: ['Job fair in {city} next week offers 3,000 posts'],
      summary: 'Fifty employers will interview school leavers and graduates. Registration is free.',
    },
    hi: {
      titles: ['{city} में अगले हफ़्ते रोज़गार मेला, तीन हज़ार पदों पर भर्ती'],
      summary: 'पचास कंपनियां बारहवीं पास और स्नातकों का इंटरव्यू लेंगी। पंजीकरण मुफ़्त है।',
    },
  },
  {
    en: {
      titles: ['Garbage vans in {city} can now be tracked from a phone'],
      summary: 'Households will get a message ten minutes before the van arrives.',
    },
    hi: {
      titles: ['{city} में अब फ़ोन पर दिखेगी कूड़ा गाड़ी की लोकेशन'],
      summary: 'गाड़ी आने से दस मिनट पहले घरों में मैसेज पहुंचेगा।',
    },
  },
  {
    en: {
      titles: ['Heritage walks return to old {city} every Sunday morning'],
      summary: 'The two-hour walks start at 7 am and end with breakfast.',
    },
    hi: {
      titles: ['पुराने {city} में हर रविवार सुबह फिर होगी हेरिटेज वॉक'],
      summary: 'दो घंटे की सैर सुबह 7 बजे शुरू होगी और नाश्ते के साथ ख़त्म होगी।',
    },
  },
];
