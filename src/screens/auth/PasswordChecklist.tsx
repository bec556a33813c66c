import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { listPolicyViolations, PASSWORD_RULES } from '../../domain/passwordPolicy';
import { createStyles, useStyles, useTheme } from '../../theme';

type PasswordChecklistProps = { password: string; email: string };

export function PasswordChecklist({ password, email }: PasswordChecklistProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const violations = password ? listPolicyViolations(password, email) : PASSWORD_RULES;

  return (
    <View style={styles.list}>
      {PASSWORD_RULES.map((rule) => {
        const isMet = !violations.includes(rule);
        const label = t(`passwordRules.${rule}`);
        const color = isMet ? 'success' : 'textSecondary';
        return (
          <View
            key={rule}
            accessible
            accessibilityLabel={t(`passwordRules.${isMet ? 'met' : 'unmet'}`, { rule: label })}
            style={styles.rule}
          >
            <Icon
              name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
              size={18}
              color={colors[color]}
            />
            <Text variant="secondary" color={color}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minWidth: '50%' },
}));
