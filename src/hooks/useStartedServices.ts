import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

export type StartServices<Services> = (
  onDispose: (cleanup: () => void) => void,
) => Promise<Services>;

/** Runs `startServices` and its cleanups with the component. A failure goes to the error boundary. */
export function useStartedServices<Services>(
  startServices: StartServices<Services>,
): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const cleanups: (() => void)[] = [];
    let isDisposed = false;
    startServices(cleanup =>
      isDisposed ? cleanup() : cleanups.push(cleanup),
    ).then(started => {
      if (!isDisposed) {
        setServices(started);
      }
    }, showBoundary);
    return () => {
      isDisposed = true;
      cleanups.forEach(cleanup => cleanup());
    };
  }, [startServices, showBoundary]);

  return services;
}
