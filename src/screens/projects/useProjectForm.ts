import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type UnsavedChangesGuard,
  useUnsavedChangesGuard,
} from '../../components/useUnsavedChangesGuard';
import { useTranslateError } from '../../i18n/translateError';
import type { RootScreenProps } from '../../navigation/routes';
import { createProject, updateProject } from '../../services/api/projects';
import { useAppContext } from '../../stores/useAppContext';
import { useToast } from '../../stores/useToast';
import type { Project } from '../../types/project';
import {
  createDefaultValues,
  createProjectSchema,
  pickFormValues,
  type ProjectFormValues,
} from './projectFormValues';
import { useReplaceListedProject } from './useReplaceListedProject';

type ProjectForm = {
  control: Control<ProjectFormValues>;
  guard: UnsavedChangesGuard;
  submit(): void;
  isSubmitting: boolean;
  errorMessage: string | null;
};

/** Edits `project`, or creates one when it is undefined and then opens its import. */
export function useProjectForm(project: Project | undefined): ProjectForm {
  const { t } = useTranslation('projects');
  const navigation = useNavigation<RootScreenProps<'ProjectSetup'>['navigation']>();
  const { adapters, api } = useAppContext();
  const replaceListedProject = useReplaceListedProject();
  const translateError = useTranslateError();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createProjectSchema(t)),
    defaultValues: project ? pickFormValues(project) : createDefaultValues(t, adapters.clock.now()),
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  // After a lost response, a retry with the same id finds the project instead of creating another.
  const [requestId] = useState(() => adapters.idGenerator.generateId());

  const mutation = useMutation({
    mutationFn: (values: ProjectFormValues) =>
      project
        ? updateProject(api, project.id, values)
        : createProject(api, { ...values, requestId }),
    onSuccess: (savedProject) => replaceListedProject(savedProject.id, savedProject),
  });

  function leaveScreen(savedProject: Project): void {
    guard.allowLeaving();
    if (project) {
      showToast({ message: t('setup.saved') });
      navigation.goBack();
    } else {
      navigation.replace('Import', { projectId: savedProject.id });
    }
  }

  return {
    control,
    guard,
    submit() {
      if (mutation.isPending) return;
      // Passed to `mutate`, the callback is skipped if the user has left the screen meanwhile.
      void handleSubmit(
        (values) => mutation.mutate(values, { onSuccess: leaveScreen }),
        mutation.reset,
      )();
    },
    isSubmitting: mutation.isPending,
    errorMessage: mutation.error && translateError(mutation.error),
  };
}
