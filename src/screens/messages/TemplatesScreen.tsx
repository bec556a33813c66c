import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { useTranslateError } from '../../i18n/translateError';
import type { RootScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/useProjects';
import { TemplateBodyCard } from './TemplateBodyCard';
import { TemplatePreview } from './TemplatePreview';
import { TemplateSwitchCard } from './TemplateSwitchCard';
import { useTemplateEditor } from './useTemplateEditor';

export function TemplatesScreen({ navigation, route }: RootScreenProps<'Templates'>): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const translateError = useTranslateError();
  const project = useProject(route.params.projectId);
  const editor = useTemplateEditor(route.params.projectId, route.params.status);
  const editedCount = editor.drafts.filter(({ isEdited }) => isEdited).length;
  const draft = editor.drafts.find(({ status }) => status === editor.selectedStatus);
  const guard = useUnsavedChangesGuard(editedCount > 0);

  const statusOptions = editor.drafts.map(({ status, isEdited }) => ({
    value: status,
    label: t(`common:status.${status}`),
    icon: isEdited ? ('pencil' as const) : undefined,
  }));
  const footer = draft && (
    <>
      <InlineError message={editor.saveError && translateError(editor.saveError)} />
      <Button
        label={
          editedCount > 1
            ? t('templates.saveMany', { count: editedCount })
            : t('common:actions.save')
        }
        isDisabled={editedCount === 0}
        isLoading={editor.isSaving}
        onPress={editor.saveEdits}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t('templates.title')} subtitle={project?.name} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      <QueryState query={editor.query}>
        {({ context }) =>
          draft && (
            <>
              <ChipRow
                options={statusOptions}
                value={draft.status}
                onChange={editor.selectStatus}
              />
              {!context.hasSenderNumber && (
                <Notice tone="warning" message={t('templates.noSenderNumber')} />
              )}
              <TemplateSwitchCard draft={draft} context={context} onEdit={editor.editTemplate} />
              <TemplateBodyCard key={draft.status} draft={draft} onEdit={editor.editTemplate} />
              <TemplatePreview body={draft.previewBody} isExample={!context.sampleParcel} />
            </>
          )
        }
      </QueryState>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
