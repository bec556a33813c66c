import { formatPhoneInput, isMobileNumber } from './phoneInput';

it.each([
  ['010', '010', false],
  ['0105', '010-5', false],
  ['010-5555-', '010-5555', false],
  ['01055556666', '010-5555-6666', true],
  ['+82 10 5555 6666', '010-5555-6666', true],
  ['010555566667', '010-5555-66667', false],
  ['0115556666', '011-5556-666', false],
])('formats %s as %s', (text, expected, isValid) => {
  expect(formatPhoneInput(text)).toBe(expected);
  expect(isMobileNumber(expected)).toBe(isValid);
});
