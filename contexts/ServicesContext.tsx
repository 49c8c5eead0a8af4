import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { getRuntime, type Runtime } from '@/services/runtime';
import type { Services } from '@/services/Services';

const RuntimeContext = createContext<Runtime | undefined>(undefined);

interface ServicesProviderProps {
  services: Services;
  /** Rendered if local storage cannot be opened. Without it, the error is thrown to a boundary. */
  renderStartupError?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

/** Renders `children` once the database, the preferences and the stored session are loaded. */
export function ServicesProvider({
  services,
  renderStartupError,
  children,
}: ServicesProviderProps): ReactNode {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    if (startup.status !== 'opening') {
      return;
    }
    getRuntime(services).then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error) => {
        services.crashReporter.reportError(error);
        setStartup({ status: 'failed', error });
      },
    );
  }, [services, startup.status]);

  switch (startup.status) {
    case 'opening':
      return null;
    case 'ready':
      return <RuntimeContext value={startup.runtime}>{children}</RuntimeContext>;
    case 'failed':
      if (!renderStartupError) {
        throw startup.error;
      }
      return renderStartupError(() => setStartup({ status: 'opening' }));
  }
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a ServicesProvider ancestor');
  }
  return runtime;
}
