import { type ReactElement, useState } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { ResetCodeStep } from './ResetCodeStep';
import { ResetEmailStep } from './ResetEmailStep';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <ResetCodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <ResetEmailStep
      initialEmail={email}
      onBack={navigation.goBack}
      onSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
