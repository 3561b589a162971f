const OFFICE_TYPE = /[\s.,-]+(?:[BSHP]\.? ?O|G\.?P\.?O|MDG|[DT]SO|[NE]DSO|EDBO)\b.*$/i;
const NON_PLACE_OFFICE = /\b(?:NDC|nodal|parcel|sorting|RMS|CBPO|BPC|APO)\b/i;

export function removeDiacritics(name: string): string {
  return name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Identifies a Latin name regardless of case, diacritics, spacing and punctuation. */
export function getNameKey(name: string): string {
  return removeDiacritics(name)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** The place that a post office is named after, or undefined for a logistics office. */
export function cleanOfficeName(officeName: string): string | undefined {
  if (NON_PLACE_OFFICE.test(officeName)) return undefined;
  const name = officeName
    .replace(/\([^)]*\)?/g, ' ')
    .replace(OFFICE_TYPE, '')
    .replace(/[^A-Za-z0-9.'&/-]+/g, ' ')
    .replace(/^[\s.'&/-]+|[\s.'&/-]+$/g, '');
  if (!/[a-z]{2}/i.test(name)) return undefined;
  const isSingleCase = name === name.toUpperCase() || name === name.toLowerCase();
  const casedName = isSingleCase ? name.toLowerCase() : name;
  return casedName.replace(/(?<=^|[\s./-])[a-z]/g, (letter) => letter.toUpperCase());
}

const DEPENDENT_WORD =
  /^(?:city|cantt|cantonment|fort|road|rs|r s|bazar|bazaar|market|chowk|town|new|old|east|west|north|south|central|university|airport|court|courts|kutchery|collectorate|station|junction|jn|port|nagar)$/i;

/** Turns "Jodhpur Shastri Nagar" into "Shastri Nagar", but keeps "Agra Fort" and "IIM Lucknow". */
export function removeCityPrefix(name: string, cityNames: string[]): string {
  const prefix = cityNames.find((cityName) => name.startsWith(`${cityName} `));
  const remainder = prefix ? name.slice(prefix.length).replace(/^[\s./-]+/, '') : name;
  const firstWord = remainder.split(' ')[0] ?? '';
  return remainder.length < 6 || DEPENDENT_WORD.test(firstWord) ? name : remainder;
}
