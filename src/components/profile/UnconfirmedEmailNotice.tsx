import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/toast';
import { useResendConfirmationEmailMutation } from '../../store/api/accountEndpoints';
import { Banner } from '../ui';

export function UnconfirmedEmailNotice({ email }: { email: string }): ReactElement {
  const [resendConfirmationEmail, { isLoading }] = useResendConfirmationEmailMutation();

  async function resendLink(): Promise<void> {
    const { error } = await resendConfirmationEmail();
    showToast(
      error ? `We couldn’t send the link. ${getErrorMessage(error)}` : 'Link sent. Check your inbox.',
    );
  }

  return (
    <Banner
      tone="warning"
      icon="mail-unread"
      message={`Confirm ${email} so recruiters can contact you.`}
      action={{ label: 'Resend', isSubmitting: isLoading, onPress: resendLink }}
    />
  );
}
