import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { type Figure, FigureStrip } from '../../components/FigureStrip';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useMember } from '../../stores/useSession';
import { createStyles, useStyles } from '../../theme';

type ProjectListHeaderProps = { figures: readonly Figure[] };

export function ProjectListHeader({ figures }: ProjectListHeaderProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const styles = useStyles(makeStyles);
  const { displayName, role, teamName } = useMember();

  return (
    <Header
      leading={<Avatar name={displayName} isHighlighted />}
      title={displayName}
      subtitle={role ? `${t(`common:roles.${role}`)} · ${teamName}` : undefined}
      trailing={
        <View style={styles.actions}>
          {role === 'admin' && (
            <IconButton
              icon="people-outline"
              color="onHeader"
              accessibilityLabel={t('more.team')}
              onPress={() => navigation.navigate('Team')}
            />
          )}
          <IconButton
            icon="settings-outline"
            color="onHeader"
            accessibilityLabel={t('more.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
      overlap={<FigureStrip figures={figures} />}
    >
      <Text role="heading" variant="title" color="onHeader">
        {t('list.title')}
      </Text>
    </Header>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md },
}));
