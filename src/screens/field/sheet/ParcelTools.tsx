import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { OwnerPhoneSheet } from '../../../components/ownerPhone/OwnerPhoneSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMember } from '../../../stores/useSession';
import { createStyles, useStyles } from '../../../theme';
import type { Parcel, ParcelStatus } from '../../../types/parcel';
import { HistorySheet } from './HistorySheet';
import { NoteSheet } from './NoteSheet';
import { SetStatusSheet } from './SetStatusSheet';

type Tool = 'note' | 'history' | 'status' | 'phone';

type ParcelToolsProps = {
  parcel: Parcel;
  isAvailable: boolean;
  onSetStatus(status: ParcelStatus): void;
};

/** The note, the history and the admin's corrections. Each opens a sheet of its own. */
export function ParcelTools({ parcel, isAvailable, onSetStatus }: ParcelToolsProps): ReactElement {
  const { t } = useTranslation(['field', 'messages']);
  const styles = useStyles(makeStyles);
  const { role } = useMember();
  const [tool, setTool] = useState<Tool | null>(null);
  const closeTool = (): void => setTool(null);
  const buttonProps = { variant: 'secondary', size: 'compact' } as const;

  return (
    <>
      <View style={styles.row}>
        {role !== 'collaborator' && (
          <Touchable
            testID="parcel-note"
            accessibilityHint={t('note.title')}
            onPress={() => setTool('note')}
            style={styles.note}
          >
            <Icon name="create-outline" />
            <Text
              color={parcel.note ? 'text' : 'placeholder'}
              numberOfLines={3}
              style={styles.fill}
            >
              {parcel.note || t('note.placeholder')}
            </Text>
          </Touchable>
        )}
        <Button
          {...buttonProps}
          label={t('history.title')}
          icon="time-outline"
          onPress={() => setTool('history')}
          style={role === 'collaborator' && styles.fill}
        />
      </View>
      {role === 'admin' && isAvailable && (
        <View style={styles.row}>
          <Button
            {...buttonProps}
            label={t('setStatus.title')}
            onPress={() => setTool('status')}
            style={styles.narrow}
          />
          <Button
            {...buttonProps}
            label={t('messages:outbox.correct')}
            onPress={() => setTool('phone')}
            style={styles.wide}
          />
        </View>
      )}

      {tool === 'note' && (
        <NoteSheet parcel={parcel} isAvailable={isAvailable} onClose={closeTool} />
      )}
      {tool === 'history' && <HistorySheet parcel={parcel} onClose={closeTool} />}
      {tool === 'status' && (
        <SetStatusSheet parcel={parcel} onSelect={onSetStatus} onClose={closeTool} />
      )}
      {tool === 'phone' && (
        <OwnerPhoneSheet
          isVisible
          projectId={parcel.projectId}
          parcel={{ ...parcel, ownerPhoneMasked: parcel.ownerPhoneMasked ?? null }}
          onClose={closeTool}
        />
      )}
    </>
  );
}

const makeStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  // The same columns as Navigate and Undo below.
  narrow: { flex: 4 },
  wide: { flex: 5 },
  note: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
}));
