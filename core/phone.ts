const DEVANAGARI_ZERO = 0x966;
/** Includes the bidirectional formatting characters that contact apps wrap a copied number in. */
const SEPARATORS = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;

/**
 * Converts a number as people type it to 3 to 15 ASCII digits with an optional leading `+`, or
 * returns null. It never adds or removes a prefix. The server applies the same rule.
 */
export function normalizePhone(text: string): string | null {
  const phone = text
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(SEPARATORS, '');
  return /^\+?\d{3,15}$/.test(phone) ? phone : null;
}

/** Groups the last ten digits of a normalized Indian number in fives. Other numbers are unchanged. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2')
    .replace(/^(?!18[06]0)(0?\d{5})(\d{5})$/, '$1 $2');
}
