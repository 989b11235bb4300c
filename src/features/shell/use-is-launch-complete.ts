import { useEffect, useState } from 'react';

const FIRST_PAINT_DELAY_MS = 200;

/** Becomes true shortly after mount, when the first screen has been painted. */
export function useIsLaunchComplete(): boolean {
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsComplete(true), FIRST_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isComplete;
}
