import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Colors, createStyles, useStyles } from '../../theme';

type ColumnFieldRowProps = {
  fieldName: string;
  label: string;
  labelColor?: keyof Colors;
  description: string;
  onPress(): void;
};

export function ColumnFieldRow(props: ColumnFieldRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      accessibilityLabel={`${props.fieldName}, ${props.label}`}
      accessibilityHint={props.description}
      onPress={() => props.onPress()}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="secondary">{props.fieldName}</Text>
        <Text variant="subheading" color={props.labelColor}>
          {props.label}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {props.description}
        </Text>
      </View>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
}));
