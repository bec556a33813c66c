import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PendingDot } from '../../../components/project/PendingDot';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { createStyles, useStyles } from '../../../theme';
import type { DisplayedParcel } from '../../../types/parcel';

/** A longer label, such as a full address, is set smaller so that its lot number stays visible. */
const MAX_LARGE_TITLE_LENGTH = 12;

type ParcelHeadingProps = { parcel: DisplayedParcel };

export function ParcelHeading({ parcel }: ParcelHeadingProps): ReactElement {
  const styles = useStyles(makeStyles);
  const variant = parcel.displayLabel.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'title';
  return (
    <View style={styles.row}>
      <Text role="heading" variant={variant} numberOfLines={4} style={styles.title}>
        {parcel.displayLabel}
      </Text>
      {parcel.isPending && <PendingDot />}
      <View testID="parcel-status" aria-live="polite">
        <StatusBadge status={parcel.status} />
      </View>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
