import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';

type StepIntroProps = { title: string; message: string };

export function StepIntro({ title, message }: StepIntroProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="secondary">{message}</Text>
    </View>
  );
}
