import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findTemplateProblem,
  renderTemplate,
  type TemplateProblem,
  type TemplateValues,
} from '../../domain/templates';
import { fetchTemplateContext, fetchTemplates, saveTemplate } from '../../services/api/messages';
import { useAppContext } from '../../stores/useAppContext';
import { useLiveUpdates } from '../../stores/useLiveUpdates';
import { useSyncEngine } from '../../stores/useSyncEngine';
import { useToast } from '../../stores/useToast';
import type { MessageTemplate, TemplateContext } from '../../types/message';
import type { ParcelStatus } from '../../types/parcel';

type TemplateData = { templates: MessageTemplate[]; context: TemplateContext };
export type TemplateEdit = Partial<Pick<MessageTemplate, 'body' | 'enabled'>>;

/** A template with its unsaved edits applied. */
export type TemplateDraft = MessageTemplate & {
  isEdited: boolean;
  previewBody: string;
  problem: TemplateProblem | null;
};

type TemplateEditor = {
  query: UseQueryResult<TemplateData>;
  drafts: TemplateDraft[];
  selectedStatus: ParcelStatus;
  selectStatus(status: ParcelStatus): void;
  editTemplate(edit: TemplateEdit): void;
  saveEdits(): void;
  isSaving: boolean;
  saveError: Error | null;
};

function buildDraft(
  template: MessageTemplate,
  edit: TemplateEdit | undefined,
  values: TemplateValues,
): TemplateDraft {
  const { body, enabled } = { ...template, ...edit };
  return {
    ...template,
    body,
    enabled,
    isEdited: body.normalize('NFC').trim() !== template.body || enabled !== template.enabled,
    previewBody: renderTemplate(body.trim(), values),
    problem: findTemplateProblem(body, values),
  };
}

export function useTemplateEditor(
  projectId: string,
  initialStatus: ParcelStatus = 'scheduled',
): TemplateEditor {
  const { t } = useTranslation('messages');
  const { api, adapters, queryClient } = useAppContext();
  const { refreshProjects } = useSyncEngine();
  const showToast = useToast();
  const [selectedStatus, selectStatus] = useState(initialStatus);
  const [edits, setEdits] = useState<Partial<Record<ParcelStatus, TemplateEdit>>>({});

  const queryKey = ['templates', projectId];
  const query = useQuery({
    queryKey,
    async queryFn(): Promise<TemplateData> {
      const [templates, context] = await Promise.all([
        fetchTemplates(api, projectId),
        fetchTemplateContext(api, projectId),
      ]);
      return { templates, context };
    },
  });
  useLiveUpdates({ types: ['project'], projectId }, () => void query.refetch());

  const { templates = [], context } = query.data ?? {};
  const drafts = templates.map((template) =>
    buildDraft(template, edits[template.status], {
      owner: context?.sampleParcel?.ownerName ?? t('templates.sampleOwner'),
      parcel: context?.sampleParcel?.displayLabel ?? t('templates.sampleParcel'),
      team: context?.teamName ?? '',
      status: template.status,
      date: adapters.clock.now(),
    }),
  );

  async function saveDraft({ status, body, enabled }: TemplateDraft): Promise<void> {
    const savedEdit = edits[status];
    const saved = await saveTemplate(api, { projectId, status, body, enabled }).catch((error) => {
      selectStatus(status);
      throw error;
    });
    queryClient.setQueryData<TemplateData>(
      queryKey,
      (data) =>
        data && {
          ...data,
          templates: data.templates.map((template) =>
            template.status === status ? saved : template,
          ),
        },
    );
    // Whatever was typed during the request stays as an edit.
    setEdits((current) =>
      current[status] === savedEdit ? { ...current, [status]: undefined } : current,
    );
  }

  const mutation = useMutation({
    async mutationFn(editedDrafts: TemplateDraft[]) {
      for (const draft of editedDrafts) await saveDraft(draft);
    },
    onSuccess: () => showToast({ message: t('templates.saved'), tone: 'success' }),
    onSettled: () => void refreshProjects(),
  });

  return {
    query,
    drafts,
    selectedStatus,
    selectStatus(status) {
      if (mutation.isError) mutation.reset();
      selectStatus(status);
    },
    editTemplate(edit) {
      if (mutation.isError) mutation.reset();
      setEdits((current) => ({
        ...current,
        [selectedStatus]: { ...current[selectedStatus], ...edit },
      }));
    },
    saveEdits() {
      const editedDrafts = drafts.filter(({ isEdited }) => isEdited);
      const invalidDraft = editedDrafts.find(({ problem }) => problem);
      if (invalidDraft) selectStatus(invalidDraft.status);
      else mutation.mutate(editedDrafts);
    },
    isSaving: mutation.isPending,
    saveError: mutation.error,
  };
}
