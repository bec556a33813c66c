import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createStyles, useStyles, useTheme } from '../../theme';
import type { PreviewRow } from './previewRows';

type PreviewRowViewProps = { describeRow: PreviewRow; isFirst: boolean; isLast: boolean };

/** Consecutive rows form one card. */
export function PreviewRowView({
  describeRow,
  isFirst,
  isLast,
}: PreviewRowViewProps): ReactElement {
  const { t } = useTranslation('import');
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  const { title, message, tone, icon } = describeRow(t);
  return (
    <View accessible style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      <ListRow
        title={title}
        subtitle={message}
        leading={<Icon name={icon} size={22} color={tones[tone].text} />}
      />
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { marginHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
