import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { createStyles, useStyles } from '../../theme';
import { useParcelScope } from './useParcelScope';

type ScopeToggleProps = { isFloating?: boolean };

export function ScopeToggle({ isFloating }: ScopeToggleProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const [scope, setScope] = useParcelScope();
  return (
    <View style={[styles.toggle, isFloating && styles.floating]}>
      {(['mine', 'all'] as const).map((option) => (
        <Chip
          key={option}
          label={t(`scope.${option}`)}
          isSelected={option === scope}
          onPress={() => setScope(option)}
        />
      ))}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, shadows }) => ({
  toggle: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: shadows.floating },
}));
