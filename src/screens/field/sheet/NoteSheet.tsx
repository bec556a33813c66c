import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useTranslateError } from '../../../i18n/translateError';
import { useAppContext } from '../../../stores/useAppContext';
import { useParcelActions } from '../../../stores/useParcels';
import type { Parcel } from '../../../types/parcel';

type NoteSheetProps = { parcel: Parcel; isAvailable: boolean; onClose(): void };

/** Every way of leaving saves the note. If saving fails, the sheet stays open with the text. */
export function NoteSheet({ parcel, isAvailable, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['field', 'common']);
  const translateError = useTranslateError();
  const { appState } = useAppContext().adapters;
  const { saveNote } = useParcelActions(parcel.projectId);
  // Null until the user types, so that merely reading a note never overwrites a newer one.
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const note = draft ?? parcel.note ?? '';

  async function saveDraft(): Promise<boolean> {
    if (draft === null) return true;
    if (!isAvailable) {
      setError(t('sheet.unavailable'));
      return false;
    }
    const isStorageFull = (await saveNote(parcel.id, draft.trim())) === 'storageFull';
    setError(isStorageFull ? translateError('storageFull') : undefined);
    return !isStorageFull;
  }

  async function saveAndClose(): Promise<void> {
    if (await saveDraft()) onClose();
  }

  // The system may end the app while it is in the background.
  const handleAppState = useEffectEvent((isForeground: boolean) => isForeground || saveDraft());
  useEffect(() => appState.subscribe((isForeground) => handleAppState(isForeground)), [appState]);

  const footer = (
    <>
      <Button label={t('common:actions.save')} onPress={saveAndClose} />
      {error && (
        <Button label={t('note.discard')} variant="ghostDanger" size="compact" onPress={onClose} />
      )}
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('note.title')}
      subtitle={parcel.displayLabel}
      footer={footer}
      onClose={saveAndClose}
    >
      <TextField
        label={t('note.title')}
        isLabelHidden
        autoFocus
        multiline
        maxLength={MAX_NOTE_LENGTH}
        placeholder={t('note.example')}
        hint={t('note.length', { length: note.length, maxLength: MAX_NOTE_LENGTH })}
        error={error}
        value={note}
        onChangeText={setDraft}
      />
    </Sheet>
  );
}
