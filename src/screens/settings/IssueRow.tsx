import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';

type IssueRowProps = {
  title: string;
  subtitle?: string;
  reason: string;
  isRejected: boolean;
  onDismiss(): void;
};

export function IssueRow(props: IssueRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles(makeStyles);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Text variant="subheading">{props.title}</Text>
          {props.subtitle ? <Text variant="secondary">{props.subtitle}</Text> : null}
        </View>
        <IconButton
          icon="close"
          accessibilityLabel={t('issues.dismissItem', { label: props.title })}
          onPress={props.onDismiss}
          style={styles.dismissButton}
        />
      </View>
      <Notice tone={props.isRejected ? 'danger' : 'warning'} message={props.reason} />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  dismissButton: { alignSelf: 'flex-start', marginRight: -spacing.md },
}));
