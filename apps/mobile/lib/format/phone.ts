const MIN_PHONE_NUMBER_LENGTH = 5;

/** Returns the `tel:` URL of the first number in `text`, without its extension, or null when there is none. */
export function buildPhoneUrl(text: string): string | null {
  // In "+44 (0)20…" the 0 is dialled only without the country code.
  const numberText = /[+\d][^a-z,;#]*/i.exec(text)?.[0].replace(/^(\+[\d\s]+)\(0\)/, '$1') ?? '';
  const phoneNumber = numberText.replace(/[^+\d]/g, '');
  return phoneNumber.length >= MIN_PHONE_NUMBER_LENGTH ? `tel:${phoneNumber}` : null;
}
