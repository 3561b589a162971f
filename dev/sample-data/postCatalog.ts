import type { Schemas } from '../../core/api/types';

export interface SamplePost extends Pick<Schemas['PostInput'], 'kind' | 'title' | 'description'> {
  /** The first and the last day, as offsets from today. */
  days: [number, number];
  hasImage?: boolean;
  /** Defaults to `live`. */
  state?: 'pending' | 'paused' | 'rejected' | 'reported' | 'hiddenByReports';
}

export interface SampleBusiness extends Pick<Schemas['BusinessInput'], 'name' | 'category'> {
  street: string;
  /** Kilometres north and east of the neighbourhood's centre. */
  offsetKm: [number, number];
  posts: SamplePost[];
}

export const sampleNeighbourhoods = [
  { label: 'Gomti Nagar, Lucknow', lat: 26.8537, lon: 80.9986 },
  { label: 'Kothrud, Pune', lat: 18.5074, lon: 73.8076 },
];

/** Invented businesses, repeated in each neighbourhood. */
export const sampleBusinesses: SampleBusiness[] = [
  {
    name: 'Tilkut Mithai Ghar',
    category: 'food',
    street: 'Shop 4, Main Market',
    offsetKm: [0.4, 0.45],
    posts: [
      {
        kind: 'offer',
        title: '20% off til-gur gift boxes',
        description:
          'Gajak, revdi and til laddoo, made fresh every morning. Valid on boxes of 500 g and more.',
        days: [0, 3],
      },
      {
        kind: 'event',
        title: 'Jalebi-making workshop for children',
        description: 'One hour with our halwai, 11 am. Ages 8 to 14, with a parent.',
        days: [5, 5],
        state: 'pending',
      },
      {
        kind: 'offer',
        title: 'Free kulfi with every thali',
        description: 'Lunch hours only.',
        days: [0, 20],
        state: 'paused',
      },
      {
        kind: 'offer',
        title: 'Biggest sale ever, hurry',
        description: 'Everything must go.',
        days: [0, 6],
        state: 'rejected',
      },
    ],
  },
  {
    name: 'Kulhad Adda',
    category: 'food',
    street: 'Opposite the bus stop',
    offsetKm: [-0.7, 0.55],
    posts: [
      {
        kind: 'offer',
        title: 'Chai and bun makkhan at ₹49',
        description: 'Every morning from 7 to 11. Dine-in only.',
        days: [-1, 5],
      },
    ],
  },
  {
    name: 'Patang Mandal',
    category: 'community',
    street: 'Riverside ground, Gate 2',
    offsetKm: [0.2, -1.05],
    posts: [
      {
        kind: 'event',
        title: 'Kite festival by the river',
        description:
          'Bring a kite or borrow one. Flying starts at 10 am, and prizes are at 4 pm. Cotton thread only, please. Entry is free.',
        days: [2, 2],
        hasImage: true,
      },
    ],
  },
  {
    name: 'Dum Kham Fitness',
    category: 'fitness',
    street: 'First floor, Sunrise Plaza',
    offsetKm: [1.3, -0.5],
    posts: [
      {
        kind: 'offer',
        title: 'First month free for residents',
        description: 'Show any proof of address and join for three months.',
        days: [-4, 19],
      },
      {
        kind: 'event',
        title: 'Sunrise yoga in the park',
        description: 'Daily at 6:30 am, for all ages. Bring a mat.',
        days: [0, 6],
      },
    ],
  },
  {
    name: 'सुर संगम कला मंच',
    category: 'culture',
    street: 'Community Centre',
    offsetKm: [-1.5, -0.8],
    posts: [
      {
        kind: 'event',
        title: 'कवि सम्मेलन और मुशायरा',
        description: 'शाम 6 बजे से शहर के आठ कवि और शायर। प्रवेश मुफ़्त है, परिवार के साथ आइए।',
        days: [4, 4],
      },
    ],
  },
  {
    name: 'Noor Dhaaga',
    category: 'shopping',
    street: '18, Station Road',
    offsetKm: [1.1, 1.8],
    posts: [
      {
        kind: 'offer',
        title: 'Chikankari kurtas from ₹799',
        description: 'Hand-embroidered cotton, sizes S to 3XL.',
        days: [0, 10],
        state: 'reported',
      },
      {
        kind: 'offer',
        title: 'शादी के सूट पर 15% की छूट',
        description: 'सिलाई और फ़िटिंग मुफ़्त।',
        days: [1, 30],
        state: 'pending',
      },
    ],
  },
  {
    name: 'Drishti Eye Care',
    category: 'health',
    street: 'Near the post office',
    offsetKm: [-2.2, 1.0],
    posts: [
      {
        kind: 'event',
        title: 'Free eye check-up camp',
        description: '9 am to 2 pm. Senior citizens are seen first.',
        days: [9, 10],
      },
    ],
  },
  {
    name: 'Jhatpat Mobile Point',
    category: 'services',
    street: 'Basement, City Arcade',
    offsetKm: [0.9, 0.9],
    posts: [
      {
        kind: 'offer',
        title: 'Win a new phone for just ₹99',
        description: 'Pay now to enter the lucky draw. Everybody wins.',
        days: [0, 14],
        state: 'hiddenByReports',
      },
    ],
  },
];
