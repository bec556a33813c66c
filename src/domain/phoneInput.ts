const MOBILE_NUMBER_PATTERN = /^010-\d{4}-\d{4}$/;

/** Groups typed or pasted digits as 010-1234-5678. Surplus digits stay, so that they are noticed. */
export function formatPhoneInput(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^820?(?=10)/, '0');
  return [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)].filter(Boolean).join('-');
}

export function isMobileNumber(formattedText: string): boolean {
  return MOBILE_NUMBER_PATTERN.test(formattedText);
}
