import { type ReactElement, type ReactNode, useState } from 'react';

import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';

type FormSheetProps = {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  errorMessage: string | null;
  actions: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** A sheet that asks before it discards edits. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { title, subtitle, isDirty, errorMessage, actions, onClose, children } = props;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet
      isVisible
      title={title}
      subtitle={subtitle}
      onClose={() => (isDirty ? setIsAsking(true) : onClose())}
      footer={
        <>
          <InlineError message={errorMessage} />
          {actions}
        </>
      }
    >
      {children}
      <UnsavedChangesSheet
        guard={{ isAsking, discardChanges: onClose, keepEditing: () => setIsAsking(false) }}
      />
    </Sheet>
  );
}
