import type { StoryTemplate } from './storyTemplate';

/** Everyday stories that happen in one neighbourhood. */
export const neighbourhoodStories: StoryTemplate[] = [
  {
    en: {
      titles: ['{place} market gets 200 new parking spaces from next week'],
      summary: 'The first hour will be free. Traders had asked for the lot for six years.',
    },
    hi: {
      titles: ['{place} बाज़ार में अगले हफ़्ते से 200 गाड़ियों की नई पार्किंग'],
      summary: 'पहला घंटा मुफ़्त रहेगा। व्यापारी छह साल से इसकी मांग कर रहे थे।',
    },
  },
  {
    en: {
      titles: ['{place} residents turn a dumping spot into a butterfly garden'],
      summary: 'Forty families cleared the plot over five weekends and planted 300 native shrubs.',
    },
    hi: {
      titles: ['{place} के लोगों ने कूड़े के ढेर की जगह बनाया तितली पार्क'],
      summary: 'चालीस परिवारों ने पांच हफ़्तों में जगह साफ़ कर 300 देसी पौधे लगाए।',
    },
  },
  {
    en: {
      titles: ['Three parks in {place} to get open gyms and walking tracks'],
      summary: 'Work starts this month. Each park will also get benches and solar lamps.',
    },
    hi: {
      titles: ['{place} के तीन पार्कों में बनेंगे ओपन जिम और वॉकिंग ट्रैक'],
      summary: 'काम इसी महीने शुरू होगा। हर पार्क में बेंच और सोलर लाइट भी लगेंगी।',
    },
  },
  {
    en: {
      titles: ['{place} health centre starts evening clinic for working people'],
      summary:
        'A doctor will see patients from 5 pm to 8 pm on weekdays, and basic tests are free.',
    },
    hi: {
      titles: ['{place} स्वास्थ्य केंद्र में अब शाम को भी चलेगी ओपीडी'],
      summary: 'सोमवार से शुक्रवार शाम 5 से 8 बजे तक डॉक्टर बैठेंगे, सामान्य जांचें मुफ़्त होंगी।',
    },
  },
  {
    en: {
      titles: [
        'Class 9 student from {place} wins gold at national chess meet',
        '{place} schoolgirl, 14, takes national chess gold',
      ],
      summary: 'She was unbeaten in nine rounds and will now play in the Asian juniors.',
    },
    hi: {
      titles: [
        '{place} की नौवीं की छात्रा ने राष्ट्रीय शतरंज में जीता स्वर्ण',
        'राष्ट्रीय शतरंज प्रतियोगिता में {place} की छात्रा को स्वर्ण पदक',
      ],
      summary: 'वह नौ राउंड में एक भी बाज़ी नहीं हारी और अब एशियाई जूनियर में खेलेगी।',
    },
  },
  {
    en: {
      titles: ['Police return 85 lost phones to their owners in {place}'],
      summary: 'The handsets were traced over three months from complaints filed online.',
    },
    hi: {
      titles: ['{place} में पुलिस ने 85 लोगों को लौटाए खोए हुए मोबाइल'],
      summary: 'ऑनलाइन शिकायतों के आधार पर तीन महीने में ये फ़ोन खोजे गए।',
    },
  },
  {
    en: {
      titles: ['Aadhaar update camp at {place} post office all this week'],
      summary: 'Tokens are given out from 9 am. Updates for children are free.',
    },
    hi: {
      titles: ['{place} डाकघर में पूरे हफ़्ते आधार अपडेट कैंप'],
      summary: 'टोकन सुबह 9 बजे से मिलेंगे। बच्चों का अपडेट मुफ़्त है।',
    },
  },
  {
    en: {
      titles: ['New reading room with 120 seats opens in {place}'],
      summary: 'Students can use it from 7 am to 10 pm for ₹100 a month.',
    },
    hi: {
      titles: ['{place} में खुला 120 सीटों वाला नया वाचनालय'],
      summary: 'छात्र 100 रुपये महीने में सुबह 7 से रात 10 बजे तक पढ़ सकेंगे।',
    },
  },
  {
    en: {
      titles: ['Weekly farmers’ market to come up in {place} every Saturday'],
      summary: 'Thirty growers from nearby villages will sell vegetables, millets and honey.',
    },
    hi: {
      titles: ['{place} में अब हर शनिवार लगेगा किसान बाज़ार'],
      summary: 'आसपास के गांवों के तीस किसान सब्ज़ी, मोटा अनाज और शहद बेचेंगे।',
    },
  },
  {
    en: {
      titles: ['Dark lanes of {place} to get 450 LED street lights'],
      summary: 'The lanes were chosen after a night survey by women who live there.',
    },
    hi: {
      titles: ['{place} की अंधेरी गलियों में लगेंगी 450 एलईडी स्ट्रीट लाइट'],
      summary: 'इलाके की महिलाओं ने रात में सर्वे कर ये गलियां चुनी हैं।',
    },
  },
  {
    en: {
      titles: ['Auto driver returns bag of wedding jewellery to {place} family'],
      summary: 'He found it on the back seat and traced the owners through a tailor’s receipt.',
    },
    hi: {
      titles: ['ऑटो चालक ने {place} के परिवार को लौटाया शादी के गहनों से भरा बैग'],
      summary: 'बैग पिछली सीट पर छूट गया था। दर्ज़ी की रसीद से मालिक का पता चला।',
    },
  },
  {
    en: {
      titles: ['Footpaths in {place} cleared, vendors move to a covered zone'],
      summary: 'Ninety vendors have been given stalls with lights and drinking water.',
    },
    hi: {
      titles: ['{place} के फुटपाथ हुए खाली, पटरी दुकानदारों को मिला वेंडिंग ज़ोन'],
      summary: 'नब्बे दुकानदारों को रोशनी और पीने के पानी वाली जगह दी गई है।',
    },
  },
];
