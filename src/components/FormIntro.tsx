import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Text } from './Text';

type FormIntroProps = { heading: string; description: string };

export function FormIntro({ heading, description }: FormIntroProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      <Text variant="secondary">{description}</Text>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({ intro: { gap: spacing.xs } }));
