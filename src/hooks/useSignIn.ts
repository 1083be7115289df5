import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../services/api/apiError';
import { requestAuthorization, type SignInPrompt } from '../services/hostedSignIn';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/sessionThunks';

interface SignIn {
  signIn: (prompt: SignInPrompt) => Promise<void>;
  pendingPrompt: SignInPrompt | null;
  errorMessage: string | null;
}

export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [pendingPrompt, setPendingPrompt] = useState<SignInPrompt | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(prompt: SignInPrompt): Promise<void> {
    if (pendingPrompt) return;
    setPendingPrompt(prompt);
    setErrorMessage(null);
    try {
      const grant = await requestAuthorization(services, prompt);
      if (grant) await dispatch(startSession(grant));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setPendingPrompt(null);
    }
  }

  return { signIn, pendingPrompt, errorMessage };
}
