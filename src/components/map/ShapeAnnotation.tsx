import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../../theme';
import { PendingDot } from '../project/PendingDot';
import { Text } from '../Text';

type ShapeAnnotationProps = { shapeId: string; label?: string; isPending: boolean };

export function ShapeAnnotation({ shapeId, label, isPending }: ShapeAnnotationProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.annotation}>
      {isPending && <PendingDot size={20} testID={`pending-dot-${shapeId}`} />}
      {label ? (
        // The collision check assumes this size.
        <Text variant="caption" color="onStatus" allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const makeStyles = createStyles(({ colors, fonts }) => ({
  annotation: { alignItems: 'center', gap: 2 },
  label: {
    paddingHorizontal: 3,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
    fontFamily: fonts.bold,
  },
}));
