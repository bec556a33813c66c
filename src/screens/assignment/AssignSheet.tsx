import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { QueryState } from '../../components/QueryState';
import { UNASSIGNED } from '../../domain/assignment';
import { useTranslateError } from '../../i18n/translateError';
import { assignParcels, fetchAssignmentCandidates } from '../../services/api/assignments';
import { useAppContext } from '../../stores/useAppContext';
import { type AssignmentTarget, CandidateList } from './CandidateList';
import { type BulkSheetProps, SelectionSheet } from './SelectionSheet';

export function AssignSheet({
  projectId,
  selection,
  onComplete,
  onClose,
}: BulkSheetProps): ReactElement {
  const { t } = useTranslation('assignment');
  const { api } = useAppContext();
  const translateError = useTranslateError();
  const [target, setTarget] = useState<AssignmentTarget | null>(null);
  const { parcelIds, parcelCount: count } = selection;

  const candidatesQuery = useQuery({
    queryKey: ['assignmentCandidates', projectId],
    queryFn: () => fetchAssignmentCandidates(api, projectId),
    // The loads change with every assignment.
    gcTime: 0,
  });
  const mutation = useMutation({
    mutationFn: ({ fields }: AssignmentTarget) =>
      assignParcels(api, projectId, { parcelIds, ...fields }),
    onSuccess: (_result, { id, name }) =>
      onComplete(
        id === UNASSIGNED ? t('assign.doneUnassign', { count }) : t('assign.done', { count, name }),
      ),
  });

  const footer = candidatesQuery.data && (
    <>
      <InlineError message={mutation.error && translateError(mutation.error)} />
      <Button
        label={t(target?.id === UNASSIGNED ? 'assign.confirmUnassign' : 'assign.confirm', {
          count,
        })}
        isDisabled={!target}
        isLoading={mutation.isPending}
        onPress={() => target && mutation.mutate(target)}
      />
    </>
  );

  return (
    <SelectionSheet
      title={t('assign.title')}
      selection={selection}
      footer={footer}
      isSaving={mutation.isPending}
      onClose={onClose}
    >
      <QueryState query={candidatesQuery}>
        {(candidates) => (
          <CandidateList
            candidates={candidates}
            canUnassign={selection.assignedCount > 0}
            selectedId={target?.id}
            onSelect={setTarget}
          />
        )}
      </QueryState>
    </SelectionSheet>
  );
}
