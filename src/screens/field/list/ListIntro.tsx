import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useMember } from '../../../stores/useSession';
import { createStyles, useStyles, useTheme } from '../../../theme';
import { ScopeToggle } from '../ScopeToggle';

type ListIntroProps = { hasRows: boolean };

export function ListIntro({ hasRows }: ListIntroProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const { role } = useMember();
  return (
    <View style={styles.intro}>
      {role === 'admin' && <ScopeToggle />}
      {hasRows && (
        <View aria-hidden style={styles.hint}>
          <Icon name="arrow-forward" size={16} color={colors.textSecondary} />
          <Text variant="caption" style={styles.hintText}>
            {t('list.swipeHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
  hintText: { flex: 1 },
}));
