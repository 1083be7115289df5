import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { Profile } from '../../services/api/types';
import { showToast } from '../../services/toast';
import { spacing } from '../../theme';
import { SUGGESTIONS_BOTTOM_OFFSET } from '../locations/LocationSuggestionList';
import { AboutFields } from '../profile-form/AboutFields';
import { ProfileLocationField } from '../profile-form/ProfileLocationField';
import { RecruiterVisibilityField } from '../profile-form/RecruiterVisibilityField';
import { StatusField } from '../profile-form/StatusField';
import { TopicsField } from '../profile-form/TopicsField';
import { BackHeader, Banner, Button, ConfirmDialog, FormScrollView, Screen, SectionHeading } from '../ui';

interface ProfileEditorProps {
  profile: Profile;
  onClose: () => void;
}

export function ProfileEditor({ profile, onClose }: ProfileEditorProps): ReactElement {
  const { form, submit, isSaving, saveErrorMessage } = useProfileForm(profile);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const [isSaved, setIsSaved] = useState(false);
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(isDirty && !isSaved);
  // An invalid text field takes the focus, which scrolls to it. The topic chips cannot.
  const errorMessage = errors.topics?.message ?? saveErrorMessage;

  // Closing waits for the render that turns the leave confirmation off.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  async function saveChanges(): Promise<void> {
    if (!(await submit())) return;
    setIsSaved(true);
    showToast('Profile updated');
  }

  return (
    <Screen
      actions={
        <>
          {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
          <Button label="Save" disabled={!isDirty} isSubmitting={isSaving || isSaved} onPress={saveChanges} />
        </>
      }
    >
      <BackHeader title="Edit profile" onBack={onClose} />
      <FormScrollView bottomOffset={SUGGESTIONS_BOTTOM_OFFSET}>
        <AboutFields control={control} />
        <ProfileLocationField control={control} />
        <View style={styles.topics}>
          <SectionHeading title="Topics" />
          <TopicsField control={control} hasInlineError={false} />
        </View>
        <View style={styles.status}>
          <SectionHeading title="Job-seeking status" />
          <StatusField control={control} />
        </View>
        <RecruiterVisibilityField control={control} />
      </FormScrollView>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="create-outline"
        title="Discard your changes?"
        message="Your profile will stay as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={confirmLeave}
        onCancel={cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: { gap: spacing.xs },
  status: { gap: spacing.md, marginTop: spacing.sm },
});
