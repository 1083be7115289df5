import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApplyFlow } from '../../hooks/useApplyFlow';
import { useFavouriteToggle } from '../../hooks/useFavourites';
import type { JobSummary } from '../../services/api/types';
import { AppliedPromptSheet } from '../applications/AppliedPromptSheet';
import { Button, ButtonRow } from '../ui';

export function JobActions({ job, isClosed }: { job: JobSummary; isClosed: boolean }): ReactElement {
  const { isFavourite, toggleFavourite } = useFavouriteToggle(job);
  const { isPromptVisible, openApplicationPage, closePrompt } = useApplyFlow(job);

  return (
    <View>
      <ButtonRow>
        <Button
          label={isFavourite ? 'Saved' : 'Save'}
          accessibilityHint={isFavourite ? 'Removes this job from Saved' : undefined}
          icon={isFavourite ? 'heart' : 'heart-outline'}
          variant="secondary"
          onPress={toggleFavourite}
        />
        <Button
          label="Apply"
          icon={isClosed ? 'lock-closed' : undefined}
          disabled={isClosed}
          onPress={openApplicationPage}
        />
      </ButtonRow>
      <AppliedPromptSheet job={job} isVisible={isPromptVisible} onClose={closePrompt} />
    </View>
  );
}
