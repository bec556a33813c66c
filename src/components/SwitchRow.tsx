import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { ChoiceRow } from './ChoiceRow';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <ChoiceRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const makeStyles = createStyles(({ colors, radius, status }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: status.received.button,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: status.completed.button },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.onStatus },
}));
