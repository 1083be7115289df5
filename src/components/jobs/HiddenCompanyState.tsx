import type { ReactElement } from 'react';

import { useCompanyHiding } from '../../hooks/useCompanyHiding';
import { EmptyState } from '../ui';

interface HiddenCompanyStateProps {
  companyId: string;
  companyName: string;
}

export function HiddenCompanyState({ companyId, companyName }: HiddenCompanyStateProps): ReactElement {
  const { isSubmitting, setIsHidden } = useCompanyHiding(companyId, companyName);

  return (
    <EmptyState
      icon="eye-off"
      secondaryIcon="business"
      title="You’ve hidden this company"
      message="You don’t see its jobs, and its recruiters can’t see your profile."
      action={{ label: 'Unhide company', isSubmitting, onPress: () => setIsHidden(false) }}
    />
  );
}
