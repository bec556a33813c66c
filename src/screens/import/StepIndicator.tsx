import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';

const STEPS = ['file', 'mapping', 'preview'] as const;

export type ImportStep = (typeof STEPS)[number];

type StepIndicatorProps = { step: ImportStep };

export function StepIndicator({ step }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation('import');
  const styles = useStyles(makeStyles);
  const stepIndex = STEPS.indexOf(step);
  const label = t('steps.current', { number: stepIndex + 1, name: t(`steps.${step}`) });
  return (
    <View accessible accessibilityLabel={label} style={styles.steps}>
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant={name === step ? 'label' : 'secondary'}
            color={name === step ? 'onHeader' : 'onHeaderSecondary'}
            numberOfLines={1}
          >
            {`${index + 1} ${t(`steps.${name}`)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.headerOverlay },
  reachedBar: { backgroundColor: colors.highlight },
}));
