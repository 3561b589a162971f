import type { StoryTemplate } from './storyTemplate';

/** Water, power, traffic, weather and safety updates. */
export const disruptionStories: StoryTemplate[] = [
  {
    en: {
      titles: [
        'No water supply in {place} for six hours tomorrow as main pipeline is replaced',
        '{place} to face six-hour water cut tomorrow for pipeline work',
        'Pipeline replacement to stop water supply in {place} for six hours tomorrow',
      ],
      summary:
        'Taps will be dry from 10 am to 4 pm. Residents have been asked to store water, and tankers will be on call.',
    },
    hi: {
      titles: [
        '{place} में कल छह घंटे बंद रहेगी जलापूर्ति, बदली जाएगी मुख्य पाइपलाइन',
        'पाइपलाइन के काम से {place} में कल छह घंटे नहीं आएगा पानी',
        '{place} में पाइपलाइन बदलने के लिए कल छह घंटे पानी की सप्लाई बंद',
      ],
      summary:
        'सुबह 10 से शाम 4 बजे तक नल सूखे रहेंगे। लोगों से पानी भरकर रखने को कहा गया है, ज़रूरत पर टैंकर भेजे जाएंगे।',
    },
  },
  {
    en: {
      titles: ['Power cut in {place} from 11 am to 2 pm for transformer repair'],
      summary:
        'Engineers will replace an overloaded transformer and trim branches that touch the lines.',
    },
    hi: {
      titles: ['ट्रांसफार्मर की मरम्मत के लिए {place} में 11 से 2 बजे तक बिजली कटौती'],
      summary: 'ओवरलोड ट्रांसफार्मर बदला जाएगा और तारों को छू रही डालियां छांटी जाएंगी।',
    },
  },
  {
    en: {
      titles: [
        'Traffic diverted in {place} for three nights as flyover girders go up',
        'Flyover girder work: night traffic diversion in {place} for three days',
      ],
      summary:
        'The main crossing closes from 10 pm to 5 am. Two-wheelers can use the service lane.',
    },
    hi: {
      titles: [
        'फ्लाईओवर के गर्डर रखने के लिए {place} में तीन रात ट्रैफिक डायवर्जन',
        '{place} में फ्लाईओवर पर रखे जाएंगे गर्डर, तीन रात बदला रहेगा यातायात',
      ],
      summary: 'मुख्य चौराहा रात 10 से सुबह 5 बजे तक बंद रहेगा। दोपहिया वाहन सर्विस लेन से जा सकेंगे।',
    },
  },
  {
    en: {
      titles: [
        'Fire breaks out at furniture godown in {place}, no one hurt',
        'Four fire engines douse blaze at {place} furniture godown',
      ],
      summary: 'Firefighters took two hours to control the flames. A short circuit is suspected.',
    },
    hi: {
      titles: [
        '{place} में फर्नीचर गोदाम में लगी आग, कोई हताहत नहीं',
        '{place} के फर्नीचर गोदाम में आग, दमकल की चार गाड़ियों ने पाया काबू',
      ],
      summary: 'आग बुझाने में दो घंटे लगे। शॉर्ट सर्किट की आशंका है।',
    },
  },
  {
    en: {
      titles: ['Yellow alert: thunderstorm and strong winds likely in {city} tomorrow evening'],
      summary: 'Gusts may reach 50 km/h. People are advised to stay away from trees and hoardings.',
    },
    hi: {
      titles: ['{city} में कल शाम आंधी और बारिश का यलो अलर्ट'],
      summary: '50 किलोमीटर प्रति घंटे तक की हवा चल सकती है। पेड़ों और होर्डिंग से दूर रहने की सलाह दी गई है।',
    },
  },
  {
    en: {
      titles: ['Burst main leaves 2,000 homes in {place} without water'],
      summary: 'A cable crew damaged the line while digging. Supply should resume by the evening.',
    },
    hi: {
      titles: ['{place} में पाइपलाइन फटी, दो हज़ार घरों में पानी की सप्लाई ठप'],
      summary: 'केबल डालने की खुदाई में लाइन टूट गई। शाम तक सप्लाई बहाल होने की उम्मीद है।',
    },
  },
  {
    en: {
      titles: [
        'Four-hour power shutdown in {place} on Sunday for cable work',
        '{place} substation to shut for four hours on Sunday, power supply to be hit',
      ],
      summary: 'Overhead wires are being moved underground. Supply will be off from 9 am to 1 pm.',
    },
    hi: {
      titles: [
        'केबल के काम से {place} में रविवार को चार घंटे बिजली बंद रहेगी',
        '{place} उपकेंद्र पर रविवार को शटडाउन, चार घंटे गुल रहेगी बिजली',
      ],
      summary: 'खंभों के तार ज़मीन के नीचे डाले जा रहे हैं। सुबह 9 से दोपहर 1 बजे तक सप्लाई बंद रहेगी।',
    },
  },
  {
    en: {
      titles: ['Road caves in near {place} bus stop, one lane closed to traffic'],
      summary: 'A leaking sewer washed away the soil. Repairs will take about four days.',
    },
    hi: {
      titles: ['{place} बस स्टॉप के पास सड़क धंसी, एक लेन पर यातायात बंद'],
      summary: 'सीवर के रिसाव से मिट्टी बह गई। मरम्मत में करीब चार दिन लगेंगे।',
    },
  },
  {
    en: {
      titles: ['Gas pipeline leak in {place} plugged after two lanes are evacuated'],
      summary: 'Families returned home within three hours, once the air had been tested.',
    },
    hi: {
      titles: ['{place} में गैस पाइपलाइन से रिसाव, दो गलियां खाली कराई गईं'],
      summary: 'हवा की जांच के बाद तीन घंटे में परिवार घर लौट आए।',
    },
  },
  {
    en: {
      titles: ['Cable fault causes overnight power outage in {place}'],
      summary: 'About 600 homes had no electricity until a spare feeder was connected at dawn.',
    },
    hi: {
      titles: ['केबल फॉल्ट से {place} में रात भर बिजली गुल'],
      summary: 'तड़के दूसरे फीडर से जोड़े जाने तक करीब 600 घरों में अंधेरा रहा।',
    },
  },
  {
    en: {
      titles: ['Half marathon on Sunday: roads closed in central {city} until 10 am'],
      summary: 'Traffic police have published alternative routes. Ambulances will be let through.',
    },
    hi: {
      titles: ['रविवार को हाफ मैराथन, {city} के कई रास्ते सुबह 10 बजे तक बंद रहेंगे'],
      summary: 'ट्रैफिक पुलिस ने वैकल्पिक रास्ते जारी किए हैं। एंबुलेंस को नहीं रोका जाएगा।',
    },
  },
  {
    en: {
      titles: ['Tank cleaning to cut evening water supply in {place} for two days'],
      summary: 'Morning supply continues as usual while the overhead tank is cleaned.',
    },
    hi: {
      titles: ['टंकी की सफाई के चलते {place} में दो दिन शाम को पानी नहीं आएगा'],
      summary: 'ओवरहेड टंकी की सफाई के दौरान सुबह की सप्लाई पहले की तरह रहेगी।',
    },
  },
];
