import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useTranslateError } from '../../i18n/translateError';
import type { ApiClient } from '../../services/api/client';
import { useAppContext } from '../../stores/useAppContext';
import type { Session } from '../../types/session';

type SessionFormOptions<Values> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  requestSession(api: ApiClient, values: Values): Promise<Session>;
  onSuccess?(): void;
};

type SessionForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setFocus'
> & {
  control: Control<Values, unknown, Values>;
  submit(): void;
  isSubmitting: boolean;
  errorMessage: string | null;
};

/** A form whose request returns a session. Adopting that session switches the navigator. */
export function useSessionForm<Values extends FieldValues>(
  options: SessionFormOptions<Values>,
): SessionForm<Values> {
  const { schema, defaultValues, requestSession, onSuccess } = options;
  const { api, session } = useAppContext();
  const translateError = useTranslateError();
  const { control, getValues, handleSubmit, setFocus } = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const mutation = useMutation({
    mutationFn: async (values: Values) => session.signIn(await requestSession(api, values)),
    onSuccess,
  });

  return {
    control,
    getValues,
    setFocus,
    submit() {
      if (!mutation.isPending)
        void handleSubmit((values) => mutation.mutate(values), mutation.reset)();
    },
    isSubmitting: mutation.isPending,
    errorMessage: mutation.error && translateError(mutation.error),
  };
}
