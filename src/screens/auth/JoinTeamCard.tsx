import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Illustration } from '../../components/Illustration';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { acceptInvitation } from '../../services/api/auth';
import { createStyles, useStyles } from '../../theme';
import { createCodeSchema } from './formSchemas';
import { CODE_INPUT_PROPS } from './inputProps';
import { useSessionForm } from './useSessionForm';

type JoinTeamCardProps = { email: string };

export function JoinTeamCard({ email }: JoinTeamCardProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(makeStyles);
  const form = useSessionForm({
    schema: z.object({ code: createCodeSchema(t) }),
    defaultValues: { code: '' },
    requestSession: acceptInvitation,
  });

  return (
    <Card>
      <View style={styles.intro}>
        <Illustration name="team" size={96} />
        <Text role="heading" variant="heading" align="center">
          {t('noTeam.title')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {t('noTeam.message', { email })}
        </Text>
      </View>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('noTeam.code')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.errorMessage} />
      <Button label={t('noTeam.join')} isLoading={form.isSubmitting} onPress={form.submit} />
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  message: { alignSelf: 'stretch' },
}));
