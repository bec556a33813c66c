import type { TFunction } from 'i18next';
import { z } from 'zod';

import { listPolicyViolations } from '../../domain/passwordPolicy';
import type { Credentials } from '../../services/api/auth';

const CODE_PATTERN = /^[\s-]*([a-z0-9][\s-]*){8}$/i;

type Translate = TFunction<'auth'>;
type FormSchema<Values> = z.ZodType<Values, Values>;

export function createEmailSchema(t: Translate): z.ZodString {
  return z.string().trim().toLowerCase().regex(z.regexes.email, t('validation.email'));
}

export function createNameSchema(t: Translate): z.ZodString {
  return z.string().trim().min(1, t('validation.name'));
}

export function createCodeSchema(t: Translate): z.ZodString {
  return z.string().trim().regex(CODE_PATTERN, t('validation.code'));
}

export function createPasswordSchema(t: Translate): z.ZodString {
  return z.string().min(1, t('validation.password'));
}

/** The policy compares two fields, so it applies to a whole form. */
export function addPasswordPolicy<Values extends Credentials>(
  schema: FormSchema<Values>,
  t: Translate,
): FormSchema<Values> {
  return schema.refine(
    ({ email, password }) => listPolicyViolations(password, email).length === 0,
    {
      path: ['password'],
      message: t('validation.passwordPolicy'),
    },
  );
}
