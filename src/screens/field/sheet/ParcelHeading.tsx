import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PendingDot } from '../../../components/PendingDot';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { useMember } from '../../../stores/useSession';
import { createStyles, useStyles } from '../../../theme';
import type { DisplayedParcel } from '../../../types/parcel';

/** A longer label, such as a full address, is set smaller so that its lot number stays visible. */
const MAX_LARGE_TITLE_LENGTH = 12;

type ParcelHeadingProps = { parcel: DisplayedParcel };

export function ParcelHeading({ parcel }: ParcelHeadingProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const { role } = useMember();
  const phone = role === 'collaborator' ? null : (parcel.ownerPhoneMasked ?? t('sheet.noPhone'));
  const isLong = parcel.displayLabel.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <>
      <View style={styles.row}>
        <Text
          role="heading"
          variant={isLong ? 'subheading' : 'title'}
          numberOfLines={3}
          style={styles.title}
        >
          {parcel.displayLabel}
        </Text>
        {parcel.isPending && <PendingDot />}
        <View testID="parcel-status" aria-live="polite">
          <StatusBadge status={parcel.status} />
        </View>
      </View>
      <Text variant="secondary" numberOfLines={3}>
        {[parcel.ownerName, phone, parcel.crop].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
