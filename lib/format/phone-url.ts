const FIRST_NUMBER = /\+?\d[\d\s().\-–]*/;

/** Returns a `tel:` URL for the first number in `phone`, or null when it holds none. */
export function getPhoneUrl(phone: string): string | null {
  // In "+44 (0)20 …" the zero is dialled only without the country code.
  const number = phone.replace('(0)', '').match(FIRST_NUMBER)?.[0];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}
