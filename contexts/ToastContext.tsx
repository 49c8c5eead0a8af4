import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastMessage {
  text: string;
  kind: ToastKind;
}

interface ToastActions {
  /** Replaces the current toast. `kind` defaults to `success`. */
  showToast: (text: string, kind?: ToastKind) => void;
}

const DURATION_MS: Record<ToastKind, number> = { success: 3_000, info: 4_000, error: 6_000 };

// Separate contexts, so that showing a toast does not re-render the callers of useToast.
const ToastActionsContext = createContext<ToastActions | undefined>(undefined);
const ToastMessageContext = createContext<ToastMessage | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage>();
  const actions = useMemo<ToastActions>(
    () => ({ showToast: (text, kind = 'success') => setMessage({ text, kind }) }),
    [],
  );

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(undefined), DURATION_MS[message.kind]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastActionsContext value={actions}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return actions;
}

export function useToastMessage(): ToastMessage | undefined {
  return use(ToastMessageContext);
}
