import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { signIn } from '../../services/api/auth';
import { useSession } from '../../stores/useSession';
import { createStyles, useStyles } from '../../theme';
import { BrandBlock } from './BrandBlock';
import { createEmailSchema, createPasswordSchema } from './formSchemas';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';
import { useSessionForm } from './useSessionForm';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(makeStyles);
  const { signOutCode } = useSession();
  const form = useSessionForm({
    schema: z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) }),
    defaultValues: { email: '', password: '' },
    requestSession: signIn,
  });

  const formCard = (
    <Card style={styles.card}>
      {signOutCode && <Notice tone="warning" message={t('signIn.sessionEnded')} />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('fields.email')}
        textContentType="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.errorMessage} />
      <Button
        label={t('signIn.forgotPassword')}
        variant="ghost"
        size="compact"
        style={styles.link}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </Card>
  );

  return (
    <Screen
      layout="scrollWithHeader"
      header={
        <Header overlap={formCard}>
          <BrandBlock />
        </Header>
      }
    >
      {/* The buttons scroll with the form: above a keyboard they would cover a small screen. */}
      <View style={styles.actions}>
        <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
        <Button
          label={t('signUp.title')}
          variant="secondary"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  card: { paddingBottom: spacing.xs },
  link: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginRight: -spacing.md },
  actions: { marginTop: 'auto', gap: spacing.sm },
}));
