import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { countBytes, MAX_BODY_BYTES, MAX_SMS_BYTES } from '../../domain/templates';
import { createStyles, useStyles, useTheme } from '../../theme';

type TemplatePreviewProps = { body: string; isExample: boolean };

export function TemplatePreview({ body, isExample }: TemplatePreviewProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const byteCount = countBytes(body);
  const isLong = byteCount > MAX_SMS_BYTES;
  const isTooLong = byteCount > MAX_BODY_BYTES;
  const maxByteCount = isLong ? MAX_BODY_BYTES : MAX_SMS_BYTES;
  const byteLabel = t('templates.byteCount', { byteCount, maxByteCount });
  const longColor = isTooLong ? colors.danger : colors.highlight;

  return (
    <>
      <Text role="heading" variant="bodyStrong">
        {t('templates.previewTitle')}
      </Text>
      <Card>
        {body !== '' && (
          <View style={styles.bubble}>
            <Text>{body}</Text>
          </View>
        )}
        <View style={styles.meter}>
          <View style={styles.meterLabels}>
            <Text variant="bodyStrong">
              {t(isLong ? 'templates.longMessage' : 'templates.sms')}
            </Text>
            <Text variant="secondary" color={isTooLong ? 'danger' : undefined}>
              {byteLabel}
            </Text>
          </View>
          <ProgressBar
            fraction={byteCount / maxByteCount}
            accessibilityLabel={byteLabel}
            color={isLong ? longColor : undefined}
          />
          <Text variant="caption">
            {t(isExample ? 'templates.sampleNote' : 'templates.lengthNote')}
          </Text>
        </View>
      </Card>
    </>
  );
}

const makeStyles = createStyles(({ spacing, tones }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: 18,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: tones.neutral.tint,
  },
  meter: { gap: spacing.sm },
  meterLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
