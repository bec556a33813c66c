import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { STATUS_ICONS } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { getNextStatus } from '../../../domain/status';
import { createStyles, useStyles, useTheme } from '../../../theme';
import type { Parcel } from '../../../types/parcel';
import { useMessageHint } from './useMessageHint';
import type { StatusActions } from './useStatusActions';

type NextStatusButtonProps = { parcel: Parcel; actions: StatusActions };

/** A completed parcel keeps the same height, so that no other button moves under the thumb. */
export function NextStatusButton({ parcel, actions }: NextStatusButtonProps): ReactElement {
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const color = useTheme().status.completed.text;
  const getMessageHint = useMessageHint(parcel);
  const { status } = parcel;
  const nextStatus = getNextStatus(status);

  return (
    <>
      {status !== 'completed' && nextStatus ? (
        <Button
          testID="next-status"
          label={t(`advanceFrom.${status}`)}
          variant={nextStatus}
          size="large"
          icon={STATUS_ICONS[nextStatus]}
          isDisabled={actions.isLocked}
          onPress={() => actions.changeStatus(nextStatus)}
        />
      ) : (
        <View style={styles.finished}>
          <Icon name="checkmark-done" size={24} color={color} />
          <Text variant="subheading" style={{ color }}>
            {t('sheet.finished')}
          </Text>
        </View>
      )}
      <Text variant="secondary" align="center" numberOfLines={2} style={styles.hint}>
        {nextStatus && getMessageHint(nextStatus)}
      </Text>
    </>
  );
}

const makeStyles = createStyles(({ radius, sizes, spacing, status, typography }) => ({
  finished: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeButton,
    borderRadius: radius.card,
    backgroundColor: status.completed.tint,
  },
  hint: { minHeight: typography.secondary.lineHeight },
}));
