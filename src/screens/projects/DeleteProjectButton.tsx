import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { Project } from '../../types/project';
import { DeleteProjectSheet } from './DeleteProjectSheet';

type DeleteProjectButtonProps = { project: Project; onDeleted(): void };

export function DeleteProjectButton({
  project,
  onDeleted,
}: DeleteProjectButtonProps): ReactElement {
  const { t } = useTranslation('projects');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('deletion.action')}
        variant="ghostDanger"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteProjectSheet
          project={project}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
