import type { Language } from '../../../core/language';

export type LocalizedName = Record<Language, string>;

export interface City {
  name: LocalizedName;
  state: string;
  /** The first neighbourhood gets half of the local stories. */
  neighbourhoods: LocalizedName[];
  languages: Language[];
}

/** Each row is `city | state | neighbourhoods`, and each name is `English=Hindi`. */
const BILINGUAL_CITY_ROWS = [
  'Lucknow=लखनऊ | Uttar Pradesh | Gomti Nagar=गोमतीनगर, Hazratganj=हज़रतगंज, Aliganj=अलीगंज, Indira Nagar=इंदिरा नगर, Alambagh=आलमबाग',
  'Mumbai=मुंबई | Maharashtra | Andheri=अंधेरी, Bandra=बांद्रा, Dadar=दादर, Borivali=बोरीवली, Powai=पवई',
  'Delhi=दिल्ली | Delhi | Dwarka=द्वारका, Rohini=रोहिणी, Lajpat Nagar=लाजपत नगर, Karol Bagh=करोल बाग, Saket=साकेत',
  'Bengaluru=बेंगलुरु | Karnataka | Koramangala=कोरमंगला, Indiranagar=इंदिरानगर, Jayanagar=जयनगर, Whitefield=व्हाइटफील्ड, Malleshwaram=मल्लेश्वरम',
  'Hyderabad=हैदराबाद | Telangana | Banjara Hills=बंजारा हिल्स, Gachibowli=गाचीबोवली, Kukatpally=कुकटपल्ली, Madhapur=माधापुर, Ameerpet=अमीरपेट',
  'Chennai=चेन्नई | Tamil Nadu | Adyar=अडयार, Anna Nagar=अन्ना नगर, Velachery=वेलाचेरी, Mylapore=मायलापुर, Guindy=गिंडी',
  'Kolkata=कोलकाता | West Bengal | Ballygunge=बालीगंज, Salt Lake=साल्ट लेक, Behala=बेहाला, Jadavpur=जादवपुर, Gariahat=गरियाहाट',
  'Pune=पुणे | Maharashtra | Kothrud=कोथरूड, Baner=बाणेर, Hadapsar=हडपसर, Viman Nagar=विमान नगर, Aundh=औंध',
  'Ahmedabad=अहमदाबाद | Gujarat | Navrangpura=नवरंगपुरा, Maninagar=मणिनगर, Vastrapur=वस्त्रापुर, Bopal=बोपल, Paldi=पालडी',
  'Jaipur=जयपुर | Rajasthan | Malviya Nagar=मालवीय नगर, Vaishali Nagar=वैशाली नगर, Mansarovar=मानसरोवर, Jagatpura=जगतपुरा, Raja Park=राजा पार्क',
  'Surat=सूरत | Gujarat | Adajan=अडाजण, Vesu=वेसू, Varachha=वराछा, Katargam=कतारगाम, Udhna=उधना',
  'Kanpur=कानपुर | Uttar Pradesh | Kidwai Nagar=किदवई नगर, Swaroop Nagar=स्वरूप नगर, Kalyanpur=कल्याणपुर, Govind Nagar=गोविंद नगर, Kakadeo=काकादेव',
  'Nagpur=नागपुर | Maharashtra | Dharampeth=धरमपेठ, Sitabuldi=सीताबर्डी, Manish Nagar=मनीष नगर, Ramdaspeth=रामदासपेठ, Itwari=इतवारी',
  'Indore=इंदौर | Madhya Pradesh | Vijay Nagar=विजय नगर, Palasia=पलासिया, Rajwada=राजवाड़ा, Sudama Nagar=सुदामा नगर, Khajrana=खजराना',
  'Bhopal=भोपाल | Madhya Pradesh | Arera Colony=अरेरा कॉलोनी, Shahpura=शाहपुरा, Bairagarh=बैरागढ़, Govindpura=गोविंदपुरा, Jahangirabad=जहांगीराबाद',
  'Patna=पटना | Bihar | Kankarbagh=कंकड़बाग, Rajendra Nagar=राजेंद्र नगर, Kadamkuan=कदमकुआं, Gardanibagh=गर्दनीबाग, Digha=दीघा',
  'Varanasi=वाराणसी | Uttar Pradesh | Sigra=सिगरा, Bhelupur=भेलूपुर, Mahmoorganj=महमूरगंज, Pandeypur=पांडेयपुर, Sarnath=सारनाथ',
  'Prayagraj=प्रयागराज | Uttar Pradesh | Civil Lines=सिविल लाइंस, Katra=कटरा, Naini=नैनी, Daraganj=दारागंज, Allahpur=अल्लापुर',
  'Agra=आगरा | Uttar Pradesh | Kamla Nagar=कमला नगर, Tajganj=ताजगंज, Dayalbagh=दयालबाग, Sikandra=सिकंदरा, Shahganj=शाहगंज',
  'Ghaziabad=गाज़ियाबाद | Uttar Pradesh | Indirapuram=इंदिरापुरम, Vaishali=वैशाली, Raj Nagar=राजनगर, Vasundhara=वसुंधरा, Kavi Nagar=कविनगर',
  'Ranchi=रांची | Jharkhand | Lalpur=लालपुर, Doranda=डोरंडा, Harmu=हरमू, Morabadi=मोरहाबादी, Bariatu=बरियातू',
  'Dehradun=देहरादून | Uttarakhand | Dalanwala=डालनवाला, Prem Nagar=प्रेमनगर, Patel Nagar=पटेल नगर, Jakhan=जाखन, Ballupur=बल्लूपुर',
];

/** Shows the state of a city that has no feed in the chosen language. */
const ENGLISH_ONLY_CITY_ROW =
  'Coimbatore=कोयंबटूर | Tamil Nadu | Gandhipuram=गांधीपुरम, Peelamedu=पीलामेडु, Singanallur=सिंगानल्लूर, Ukkadam=उक्कडम, Vadavalli=वडवल्ली';

function parseName(pair: string): LocalizedName {
  const [en = '', hi = ''] = pair.split('=');
  return { en, hi };
}

function parseCityRow(row: string, languages: Language[]): City {
  const [name = '', state = '', neighbourhoods = ''] = row.split(' | ');
  return {
    name: parseName(name),
    state,
    neighbourhoods: neighbourhoods.split(', ').map(parseName),
    languages,
  };
}

export const cities: City[] = [
  ...BILINGUAL_CITY_ROWS.map((row) => parseCityRow(row, ['en', 'hi'])),
  parseCityRow(ENGLISH_ONLY_CITY_ROW, ['en']),
];
