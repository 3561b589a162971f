import type { Language } from '../../../core/language';
import { cities, type City, type LocalizedName } from './cities';

export interface Feed {
  /** The URL path of the feed's directory, such as `/publishers/nagar-chronicle/lucknow/en`. */
  path: string;
  publisherIndex: number;
  publisherName: string;
  city: City;
  language: Language;
}

/** Invented names. */
export const publishers: LocalizedName[] = [
  { en: 'Nagar Chronicle', hi: 'नगर संवाद' },
  { en: 'Chowk Bulletin', hi: 'चौक बुलेटिन' },
  { en: 'Mohalla Post', hi: 'मोहल्ला पोस्ट' },
];

const createSlug = (text: string) => text.toLowerCase().replace(/[^a-z0-9]+/g, '-');

export const feeds: Feed[] = cities.flatMap((city) =>
  city.languages.flatMap((language) =>
    publishers.map((name, publisherIndex) => ({
      path: `/publishers/${createSlug(name.en)}/${createSlug(city.name.en)}/${language}`,
      publisherIndex,
      publisherName: name[language],
      city,
      language,
    })),
  ),
);

/** Renders the server's feed catalog, limited to `cityNames` when they are given. */
export function renderCatalog(origin: string, cityNames?: string[]): string {
  const rows = feeds
    .filter(({ city }) => cityNames?.includes(city.name.en) ?? true)
    .map(({ publisherName, language, city, path }) =>
      [publisherName, language, city.name.en, city.state, `${origin}${path}/feed.xml`].join(','),
    );
  return ['publisher,language,city,state,url', ...rows, ''].join('\n');
}
