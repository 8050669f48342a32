import { useEffect, useState } from 'react';

/** Runs an action once the changes made with it are drawn, such as selecting a field's new text. */
export function useAfterRedraw(): (action: () => void) => void {
  const [waiting, setWaiting] = useState<{ action: () => void }>();
  useEffect(() => waiting?.action(), [waiting]);
  return (action) => setWaiting({ action });
}
