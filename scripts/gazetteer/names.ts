const OFFICE_TYPE =
  /[\s.,-]+(?:[BSHP]\.? ?O|G\.?P\.?O|MDG|GDS|(?:[DT]|[NE]D)SO|(?:T|E|RS|[NE]D|GDS)B\.?O)\b.*$/i;
const UNSPACED_OFFICE_TYPE = /(?<=[a-z])[BS]\.?O\.?$/;
const NON_PLACE_OFFICE = /\b(?:NDC|nodal|parcel|sorting|RMS|CBPO|BPC|APO|counter)\b/i;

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
    .replace(UNSPACED_OFFICE_TYPE, '')
    .replace(/[^A-Za-z0-9.'&/-]+/g, ' ')
    .replace(/^[\s.'&/-]+|[\s.'&/-]+$/g, '');
  if (!/[a-z]{2}/i.test(name)) return undefined;
  const isSingleCase = name === name.toUpperCase() || name === name.toLowerCase();
  return (isSingleCase ? name.toLowerCase() : name)
    .replace(/(?<=^|[\s./-])[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/\bSec(?:tor|t)?[ .-]*(?=\d)/i, 'Sector ');
}

const MIN_NAME_LENGTH = 7;
/** Words that name a place only after a city's name. */
const DEPENDENT_WORD =
  /^(?:city|cantt|cantonment|fort|road|rs|r s|bazar|bazaar|market|chowk|town|new|old|east|west|north|south|central|university|airport|court|courts|kutchery|collectorate|station|junction|jn|port|nagar)$/i;

/**
 * Turns "Jodhpur Shastri Nagar" and "Model Town Ludhiana" into the neighbourhood's own name, but
 * keeps "Agra Fort" and "IIM Lucknow".
 */
export function removeCityName(name: string, cityNames: string[]): string {
  const prefix = cityNames.find((cityName) => name.startsWith(`${cityName} `));
  if (prefix) {
    const remainder = name.slice(prefix.length).replace(/^[\s./-]+/, '');
    const firstWord = remainder.split(' ')[0] ?? '';
    return remainder.length < MIN_NAME_LENGTH || DEPENDENT_WORD.test(firstWord) ? name : remainder;
  }
  const suffix = cityNames.find((cityName) => name.endsWith(` ${cityName}`));
  const remainder = suffix ? name.slice(0, -suffix.length).replace(/[\s./-]+$/, '') : name;
  return remainder.includes(' ') ? remainder : name;
}
