import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/toast';
import { useUnhideCompanyMutation } from '../../store/api/companyEndpoints';
import { EmptyState } from '../ui';

export function HiddenCompanyState({ companyId }: { companyId: string }): ReactElement {
  const [unhideCompany, { isLoading }] = useUnhideCompanyMutation();

  async function showCompany(): Promise<void> {
    const { error } = await unhideCompany(companyId);
    if (error) showToast(getErrorMessage(error));
  }

  return (
    <EmptyState
      icon="eye-off"
      secondaryIcon="business"
      title="You’ve hidden this company"
      message="You don’t see its jobs, and its recruiters can’t see your profile."
      action={{ label: 'Show company again', isSubmitting: isLoading, onPress: showCompany }}
    />
  );
}
