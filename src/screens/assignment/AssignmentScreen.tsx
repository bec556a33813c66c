import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { NoParcelsState } from '../../components/project/NoParcelsState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/useProjects';
import { AssignSheet } from './AssignSheet';
import { SelectionPanel } from './SelectionPanel';
import { SelectionView } from './SelectionView';
import { StatusSheet } from './StatusSheet';
import { useAssignment } from './useAssignment';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function AssignmentScreen({
  navigation,
  route,
}: RootScreenProps<'Assignment'>): ReactElement {
  const { t } = useTranslation('assignment');
  const { projectId } = route.params;
  const project = useProject(projectId);
  const assignment = useAssignment(projectId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { parcels } = assignment;
  const sheetProps = {
    projectId,
    selection: assignment.selection,
    onComplete: assignment.completeChange,
    onClose: () => assignment.setOpenSheet(null),
  };

  function getSubtitle(): string | undefined {
    if (!project?.parcelCount) return project?.name;
    const count = project.unassignedCount;
    return count > 0 ? t('unassignedCount', { count }) : t('allAssigned');
  }

  const header = <Header title={t('title')} subtitle={getSubtitle()} onBack={navigation.goBack} />;

  // A partial download is not offered, because selecting all of it would miss parcels.
  if (parcels.loadState !== 'ready' || parcels.shapes.length === 0) {
    return (
      <Screen header={header}>
        <NoParcelsState projectId={projectId} parcels={parcels} />
      </Screen>
    );
  }

  return (
    <Screen layout="fill" header={header}>
      <SelectionView assignment={assignment} />
      {/* With the keyboard, the panel would leave no room for search results. */}
      {!isKeyboardVisible && <SelectionPanel assignment={assignment} />}
      {assignment.openSheet === 'assign' && <AssignSheet {...sheetProps} />}
      {assignment.openSheet === 'status' && <StatusSheet {...sheetProps} />}
    </Screen>
  );
}
