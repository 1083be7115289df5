import { toast } from '@backpackapp-io/react-native-toast';

const DEFAULT_DURATION_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  action?: ToastAction;
  durationMs?: number;
}

// The library's toast record has no field for a labelled action.
const actionsByToastId = new Map<string, ToastAction>();

/** Shows `message` in place of the current toast and announces it to screen readers. */
export function showToast(
  message: string,
  { action, durationMs = DEFAULT_DURATION_MS }: ToastOptions = {},
): void {
  dismissToast();
  const toastId = toast(message, {
    duration: durationMs,
    accessabilityMessage: action ? `${message}. ${action.label} available.` : message,
  });
  if (action) {
    actionsByToastId.set(toastId, action);
  }
}

export function dismissToast(): void {
  actionsByToastId.clear();
  toast.remove();
}

export function getToastAction(toastId: string): ToastAction | undefined {
  return actionsByToastId.get(toastId);
}
