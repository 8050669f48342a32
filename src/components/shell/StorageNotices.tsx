import { useEffect, type ReactNode } from 'react';
import { loadAllData } from '../../store/allData';
import { clearUnreadable, dismissSetAside, useSavedTests } from '../../store/savedTests';
import { hideToastIf } from '../../store/toast';
import { Notice } from '../ui/Notice';

async function retry(): Promise<void> {
  await loadAllData();
  if (!useSavedTests.getState().hasReadFailed) hideToastIf(({ isError }) => isError);
}

export function StorageNotices(): ReactNode {
  const hasReadFailed = useSavedTests((state) => state.hasReadFailed);
  const hasSetAside = useSavedTests((state) => state.hasSetAside);
  useEffect(() => {
    if (hasSetAside) void clearUnreadable();
  }, [hasSetAside]);
  return (
    <>
      {hasReadFailed && (
        <Notice
          text='Your saved tests could not be loaded. Nothing has been deleted.'
          action='Retry'
          onAction={() => void retry()}
        />
      )}
      {hasSetAside && (
        <Notice
          text='Your saved tests were damaged and could not be read. A copy has been kept on this device, and new tests save as usual.'
          action='OK'
          onAction={dismissSetAside}
        />
      )}
    </>
  );
}
