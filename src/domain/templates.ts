import type { ParcelStatus } from '../types/parcel';

/** Renders and measures message bodies as the server does; test-vectors/ holds both to it. */

export const MAX_SMS_BYTES = 90;
export const MAX_BODY_BYTES = 2000;
export const PLACEHOLDER_NAMES = ['owner', 'parcel', 'status', 'date', 'team'] as const;

export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];
export type TemplateValues = {
  owner: string;
  parcel: string;
  status: ParcelStatus;
  /** An ISO 8601 time, or milliseconds since the epoch. */
  date: string | number;
  team: string;
};
export type TemplateProblem =
  | { code: 'emptyTemplate' | 'templateTooLong' }
  | { code: 'unknownPlaceholder' | 'unsupportedCharacter'; text: string };
export type TextSelection = { start: number; end: number };

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
// Most emoji and the ASCII controls. Only the server knows the rest of what CP949 lacks.
const UNSUPPORTED_PATTERN = /[\u{10000}-\u{10FFFF}\x00-\x09\x0b-\x1f\x7f]|.\uFE0F/u;
// Korea has no daylight saving time.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
// Owners read Korean whatever the app's language, so these words are not in a catalog.
const STATUS_WORDS: Record<ParcelStatus, string> = {
  received: '접수',
  scheduled: '방제 예정',
  started: '방제 중',
  completed: '방제 완료',
};

function isPlaceholderName(name: string | undefined): name is PlaceholderName {
  return PLACEHOLDER_NAMES.some((placeholderName) => placeholderName === name);
}

export function countBytes(body: string): number {
  const characters = [...body.normalize('NFC')];
  return characters.reduce((sum, character) => sum + (character.charCodeAt(0) < 0x80 ? 1 : 2), 0);
}

/** Substitutes in a single pass, so a value that looks like a placeholder stays literal. */
export function renderTemplate(template: string, values: TemplateValues): string {
  const seoulDate = new Date(new Date(values.date).getTime() + SEOUL_OFFSET_MS);
  const replacements = {
    ...values,
    status: STATUS_WORDS[values.status],
    date: `${seoulDate.getUTCMonth() + 1}월 ${seoulDate.getUTCDate()}일`,
  };
  return template
    .replace(PLACEHOLDER_PATTERN, (match, name) =>
      isPlaceholderName(name) ? replacements[name] : match,
    )
    .normalize('NFC');
}

export function findTemplateProblem(
  template: string,
  values: TemplateValues,
): TemplateProblem | null {
  const body = template.trim();
  if (body === '') return { code: 'emptyTemplate' };
  if (Math.max(countBytes(body), countBytes(renderTemplate(body, values))) > MAX_BODY_BYTES) {
    return { code: 'templateTooLong' };
  }
  const unknown = [...body.matchAll(PLACEHOLDER_PATTERN)].find(
    ([, name]) => !isPlaceholderName(name),
  );
  if (unknown) return { code: 'unknownPlaceholder', text: unknown[0] };
  const unsupported = UNSUPPORTED_PATTERN.exec(body);
  return unsupported && { code: 'unsupportedCharacter', text: unsupported[0] };
}

/** Replaces the selection with the placeholder, and returns the cursor index after it. */
export function insertPlaceholder(
  template: string,
  name: PlaceholderName,
  { start, end }: TextSelection,
): { body: string; cursorIndex: number } {
  const head = `${template.slice(0, start)}{${name}}`;
  return { body: head + template.slice(end), cursorIndex: head.length };
}
