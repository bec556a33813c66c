import vectors from '../../test-vectors/passwordPolicy.json';
import { listPolicyViolations } from './passwordPolicy';

it.each(vectors)('checks the password policy: $name', ({ password, email, violations }) => {
  expect(listPolicyViolations(password, email)).toEqual(violations);
});
