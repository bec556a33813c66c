import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../components/useBottomInset';
import { useFormatters } from '../../i18n/useFormatters';
import { useSyncState } from '../../stores/useSyncState';
import { createStyles, useStyles, useTheme } from '../../theme';
import type { AssignmentModel } from './useAssignment';
import { useHolderName } from './useHolderName';

type SelectionPanelProps = { assignment: AssignmentModel };

const MODES = [
  { value: 'lasso', icon: 'brush-outline' },
  { value: 'tap', icon: 'hand-left-outline' },
  { value: 'list', icon: 'list' },
] as const;

/** It sits below the map without overlapping it, because Google's logo must stay visible. */
export function SelectionPanel({ assignment }: SelectionPanelProps): ReactElement {
  const { t } = useTranslation('assignment');
  const styles = useStyles(makeStyles);
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  const { formatPyeong } = useFormatters();
  const { isOnline } = useSyncState();
  const getHolderName = useHolderName();
  const { mode, selection } = assignment;
  const isEmpty = selection.parcelCount === 0;

  function describeSelection(): string {
    if (isEmpty) return t(`hints.${mode}`);
    const { assignedCount: count, hiddenCount, soleHolderId } = selection;
    const area = formatPyeong(selection.totalAreaM2);
    if (hiddenCount > 0) return `${area} · ${t('selection.hidden', { count: hiddenCount })}`;
    if (count === 0) return area;
    if (soleHolderId === null) return `${area} · ${t('selection.assigned', { count })}`;
    return `${area} · ${t('selection.assignedTo', { count, name: getHolderName(soleHolderId) })}`;
  }

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      <ChipRow
        isOnSurface
        options={MODES.map((option) => ({ ...option, label: t(`modes.${option.value}`) }))}
        value={mode}
        onChange={assignment.setMode}
      />
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="heading">
            {isEmpty
              ? t('selection.empty')
              : t('selection.count', { count: selection.parcelCount })}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {describeSelection()}
          </Text>
        </View>
        {!isEmpty && (
          <Button
            variant="ghost"
            size="compact"
            label={t('selection.clear')}
            onPress={assignment.clearSelection}
          />
        )}
      </View>
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('status.open')}
          isDisabled={isEmpty}
          onPress={() => assignment.setOpenSheet('status')}
          style={styles.statusButton}
        />
        <Button
          label={t('assign.open')}
          isDisabled={isEmpty}
          onPress={() => assignment.setOpenSheet('assign')}
          style={styles.assignButton}
        />
      </View>
    </View>
  );
}

const makeStyles = createStyles(({ colors, spacing }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  statusButton: { flex: 2 },
  assignButton: { flex: 3 },
}));
