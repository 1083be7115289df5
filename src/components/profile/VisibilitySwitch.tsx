import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/toast';
import { useSaveVisibilityMutation } from '../../store/api/profileEndpoints';
import { RECRUITER_VISIBILITY } from '../profile-form/profileOptions';
import { SwitchRow } from '../ui';

/** The switch moves at once, but its description states only what the server has confirmed. */
export function VisibilitySwitch({ isVisible }: { isVisible: boolean }): ReactElement {
  const [saveVisibility, { isLoading, originalArgs }] = useSaveVisibilityMutation();

  async function changeVisibility(isVisibleToRecruiters: boolean): Promise<void> {
    const { error } = await saveVisibility({ isVisibleToRecruiters });
    if (error) showToast(`We couldn’t change who can see you. ${getErrorMessage(error)}`);
  }

  return (
    <SwitchRow
      label={RECRUITER_VISIBILITY.label}
      description={
        isVisible
          ? 'You’ll always see which companies did.'
          : 'No company can find or open your profile, even one that unlocked it before.'
      }
      value={isLoading && originalArgs ? originalArgs.isVisibleToRecruiters : isVisible}
      disabled={isLoading}
      onValueChange={changeVisibility}
    />
  );
}
