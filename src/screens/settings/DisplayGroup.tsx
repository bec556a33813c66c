import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../stores/preferencesStore';
import { usePreferences } from '../../stores/usePreferences';

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, theme, updatePreferences } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  return (
    <>
      <ListGroup title={t('display.title')}>
        <ListRow
          icon="language-outline"
          title={t('display.language')}
          subtitle={t(`display.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('display.theme')}
          subtitle={t(`display.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </ListGroup>
      <OptionSheet
        isVisible={openSheet === 'language'}
        title={t('display.language')}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: t(`display.languages.${value}`),
        }))}
        value={language}
        onSelect={(value) => updatePreferences({ language: value })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'theme'}
        title={t('display.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`display.themes.${value}`) }))}
        value={theme}
        onSelect={(value) => updatePreferences({ theme: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
