import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useApplicationActions } from '../../hooks/useApplicationActions';
import { useApplicationStage } from '../../hooks/useApplications';
import { useCompanyHiding, useIsCompanyHidden } from '../../hooks/useCompanyHiding';
import type { JobSummary } from '../../services/api/types';
import { Banner, Divider, MenuRow } from '../ui';

interface JobMenuOptionsProps {
  job: JobSummary;
  onReport: () => void;
  onClose: () => void;
}

export function JobMenuOptions({ job, onReport, onClose }: JobMenuOptionsProps): ReactElement {
  const hasApplication = useApplicationStage(job.id) !== undefined;
  const { markAsApplied } = useApplicationActions();
  const isHidden = useIsCompanyHidden(job.companyId);
  const { isSubmitting, setIsHidden } = useCompanyHiding(job.companyId, job.company);
  const [errorMessage, setErrorMessage] = useState<string>();

  function addApplication(): void {
    onClose();
    markAsApplied(job);
  }

  async function toggleCompany(): Promise<void> {
    setErrorMessage(undefined);
    const isChanged = await setIsHidden(!isHidden, setErrorMessage);
    if (isChanged) onClose();
  }

  return (
    <View>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {!hasApplication && (
        <>
          <MenuRow
            icon="checkmark"
            tone="success"
            label="Mark as applied"
            description="Follow it under Applications in Saved."
            trailingIcon={null}
            onPress={addApplication}
          />
          <Divider />
        </>
      )}
      <MenuRow
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={`${isHidden ? 'Unhide' : 'Hide'} ${job.company}`}
        description={
          isHidden
            ? 'See its jobs again, and let it find your profile.'
            : 'You won’t see its jobs, and it can’t see your profile.'
        }
        trailingIcon={null}
        isSubmitting={isSubmitting}
        onPress={toggleCompany}
      />
      <Divider />
      <MenuRow
        icon="flag-outline"
        tone="warning"
        label="Report this job"
        description="It’s closed, a scam or not entry level."
        onPress={onReport}
      />
    </View>
  );
}
