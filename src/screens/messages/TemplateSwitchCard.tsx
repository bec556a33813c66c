import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import type { TemplateContext } from '../../types/message';
import type { TemplateDraft, TemplateEdit } from './useTemplateEditor';

type TemplateSwitchCardProps = {
  draft: TemplateDraft;
  context: TemplateContext;
  onEdit(edit: TemplateEdit): void;
};

const HOURS_PER_DAY = 24;

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function TemplateSwitchCard({
  draft,
  context,
  onEdit,
}: TemplateSwitchCardProps): ReactElement {
  const { t } = useTranslation('messages');
  const { windowStartHour, windowEndHour } = context;
  const windowDescription =
    windowEndHour - windowStartHour === HOURS_PER_DAY
      ? t('templates.allDay')
      : t('templates.window', {
          start: formatHour(windowStartHour),
          end: formatHour(windowEndHour),
        });

  return (
    <Card>
      <SwitchRow
        label={t(`templates.switches.${draft.status}`)}
        description={draft.enabled ? windowDescription : t('templates.disabled')}
        value={draft.enabled}
        onChange={(enabled) => onEdit({ enabled })}
      />
    </Card>
  );
}
