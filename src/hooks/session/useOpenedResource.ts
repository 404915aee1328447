import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/**
 * Returns what `open` resolves to, or null until then. The signal aborts on unmount, and a
 * rejection goes to the nearest error boundary. `open` must keep its identity between renders.
 */
export function useOpenedResource<Resource>(
  open: (signal: AbortSignal) => Promise<Resource>,
): Resource | null {
  const [resource, setResource] = useState<Resource | null>(null);
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    const controller = new AbortController();
    open(controller.signal).then(opened => {
      if (!controller.signal.aborted) {
        setResource(opened);
      }
    }, showBoundary);
    return () => controller.abort();
  }, [open, showBoundary]);
  return resource;
}
