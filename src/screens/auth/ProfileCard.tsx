import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';
import type { Member } from '../../types/session';

type ProfileCardProps = { member: Member };

export function ProfileCard({ member }: ProfileCardProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles(makeStyles);
  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={member.displayName} size={56} isHighlighted />
        <View style={styles.fill}>
          <Text variant="heading">{member.displayName}</Text>
          <Text variant="secondary">{member.email}</Text>
        </View>
      </View>
      {member.role && (
        <>
          <Divider />
          <View style={styles.row}>
            <Text variant="bodyStrong" style={styles.fill}>
              {member.teamName}
            </Text>
            <Badge
              label={member.active ? t(`common:roles.${member.role}`) : t('account.deactivated')}
              tone={member.active ? 'success' : 'warning'}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
