const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const PASSWORD_RULES = ['length', 'letter', 'digit', 'notEmail'] as const;

type PasswordRule = (typeof PASSWORD_RULES)[number];

export function listPolicyViolations(password: string, email: string): PasswordRule[] {
  // The server counts composed code points, not UTF-16 units.
  const { length } = [...password.normalize('NFC')];
  const isMetByRule: Record<PasswordRule, boolean> = {
    length: length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
    letter: /\p{L}/u.test(password),
    digit: /[0-9]/.test(password),
    notEmail: password.trim().toLowerCase() !== email.trim().toLowerCase(),
  };
  return PASSWORD_RULES.filter((rule) => !isMetByRule[rule]);
}
