import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { hasEnoughTopics, NO_TOPICS_MESSAGE } from '../profile-form/profileValidation';
import { Banner, Button, Text } from '../ui';

export function FinishActions({ form, submit, isSaving, saveErrorMessage }: ProfileForm): ReactElement {
  const canFinish = hasEnoughTopics(useWatch({ control: form.control, name: 'topics' }));

  return (
    <>
      {saveErrorMessage !== undefined && <Banner tone="danger" message={saveErrorMessage} />}
      {!canFinish && (
        <Text variant="caption" color="textSecondary" align="center">
          {NO_TOPICS_MESSAGE}
        </Text>
      )}
      <Button label="Finish" disabled={!canFinish} isSubmitting={isSaving} onPress={submit} />
    </>
  );
}
