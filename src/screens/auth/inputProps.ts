import type { TextFieldProps } from '../../components/TextField';
import { MAX_PASSWORD_LENGTH } from '../../domain/passwordPolicy';

type InputProps = Partial<TextFieldProps>;

const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_LENGTH = 32;

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  maxLength: MAX_EMAIL_LENGTH,
  placeholder: 'name@example.com',
} satisfies InputProps;

export const PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
  enterKeyHint: 'done',
  maxLength: MAX_PASSWORD_LENGTH,
} satisfies InputProps;

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  // Opens the Latin layout on a phone whose default keyboard is Korean.
  inputMode: 'email',
  maxLength: MAX_CODE_LENGTH,
  placeholder: 'XXXX-XXXX',
} satisfies InputProps;

/** Keeps the keyboard open while the return key moves to the next field. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies InputProps;
