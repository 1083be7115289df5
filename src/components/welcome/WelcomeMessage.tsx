import type { ReactElement } from 'react';
import { Banner, Text } from '../ui';

interface WelcomeMessageProps {
  errorMessage: string | null;
  hasSessionExpired: boolean;
}

/** The tagline, or the reason that the user must sign in again. */
export function WelcomeMessage({ errorMessage, hasSessionExpired }: WelcomeMessageProps): ReactElement {
  if (errorMessage !== null) {
    return <Banner tone="danger" message={errorMessage} />;
  }

  if (hasSessionExpired) {
    return (
      <Banner
        tone="warning"
        icon="time"
        message="Your session expired. Sign in to pick up where you left off."
      />
    );
  }

  return (
    <Text color="textSecondary">
      Graduate jobs, internships and advice from the people who hire, picked&nbsp;for&nbsp;you.
    </Text>
  );
}
