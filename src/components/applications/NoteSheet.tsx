import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { API_LIMITS } from '../../services/api/limits.generated';
import type { Application } from '../../services/api/types';
import { useAppDispatch } from '../../store/hooks';
import { saveApplication } from '../../store/sync/syncThunks';
import { BottomSheet, Button, ButtonRow, TextField } from '../ui';

const MAX_NOTE_LENGTH = API_LIMITS.ApplicationInput.note.maxLength;
const NOTE_RULES = {
  maxLength: { value: MAX_NOTE_LENGTH, message: `Shorten your note to ${MAX_NOTE_LENGTH} characters.` },
};

interface NoteSheetProps {
  application: Application;
  onClose: () => void;
}

/** Mount it for one edit. Dismissing the sheet saves the note; only Discard drops typed text. */
export function NoteSheet({ application, onClose }: NoteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ mode: 'onChange', defaultValues: { note: application.note } });
  const { field, fieldState } = useController({ control, name: 'note', rules: NOTE_RULES });

  const saveNote = handleSubmit(({ note }) => {
    if (fieldState.isDirty) {
      dispatch(saveApplication(application.job, { stage: application.stage, note: note.trim() }));
    }
    onClose();
  });

  return (
    <BottomSheet
      isVisible
      title={application.note === '' ? 'Add a note' : 'Edit note'}
      actions={
        <ButtonRow>
          <Button
            label={fieldState.isDirty ? 'Discard' : 'Cancel'}
            variant="neutral"
            onPress={() => onClose()}
          />
          <Button label="Save note" onPress={() => saveNote()} />
        </ButtonRow>
      }
      onClose={() => void saveNote()}
    >
      <TextField
        autoFocus
        multiline
        label="Private note"
        placeholder="Who you spoke to, what to prepare, when to follow up"
        hint="Only you can see this."
        value={field.value}
        characterLimit={MAX_NOTE_LENGTH}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </BottomSheet>
  );
}
