import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';

type CrashScreenProps = { onReset(): void };

export function CrashScreen({ onReset }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('appName')} />}
      footer={<Button label={t('crash.action')} icon="refresh" onPress={onReset} />}
    >
      <EmptyState
        illustration="drone"
        badge="error"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
