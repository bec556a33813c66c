// Seven or more digits, with up to three separators between any two of them.
const DIGIT_RUN_PATTERN = /\+?\d(?:[\s().-]{0,3}\d){6,}/g;

export function redactPhoneNumbers(text: string): string {
  return text.replace(DIGIT_RUN_PATTERN, '[redacted]');
}
