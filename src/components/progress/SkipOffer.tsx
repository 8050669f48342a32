import type { ReactNode } from 'react';
import type { PracticeTest } from '../../data/types';
import { skipText } from '../../lib/draft/draftWording';
import { zerosText } from '../../lib/history/historyWording';
import { likelyBlanks } from '../../lib/history/records';
import { skipLikelyBlanks } from '../../store/skipping';
import { Notice } from '../ui/Notice';
import { useShieldLastTap } from '../ui/TapShield';

type Props = { test: PracticeTest };

/** For a saved test whose zeros look like sections that were not done. */
export function SkipOffer({ test }: Props): ReactNode {
  const shieldLastTap = useShieldLastTap();
  const zeros = likelyBlanks(test);
  return (
    zeros.length > 0 && (
      <Notice
        text={zerosText(zeros)}
        action={skipText(zeros.length)}
        isCalm
        onAction={() => {
          shieldLastTap();
          void skipLikelyBlanks(test);
        }}
      />
    )
  );
}
