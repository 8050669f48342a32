import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { isUnsaved } from '../../lib/draft/saveRules';
import { Confirm } from '../ui/Confirm';
import { holdBack, holdPage } from '../ui/holdBack';
import { Calculator } from './Calculator';

type Props = { onLeave: () => void };

/** The Calculator on a saved test. Save leaves it, and any other way out asks before dropping a change. */
export function Edit({ onLeave }: Props): ReactNode {
  const isChanged = useDraft(isUnsaved);
  const [isAsking, setIsAsking] = useState(false);
  useLayoutEffect(() => (isChanged ? holdBack(() => setIsAsking(true)) : undefined), [isChanged]);
  useLayoutEffect(() => (isChanged ? holdPage() : undefined), [isChanged]);
  return (
    <>
      <Calculator onClose={() => (isChanged ? setIsAsking(true) : onLeave())} onSaved={onLeave} />
      {isAsking && (
        <Confirm
          question='Discard your changes?'
          consequence='The test will stay as it was saved.'
          verb='Discard'
          onConfirm={onLeave}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
