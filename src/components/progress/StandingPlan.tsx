import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIdOnShow } from '../../hooks/useIdOnShow';
import { useStandingPlan } from '../../hooks/useStandingPlan';
import { triedText, tryNextText } from '../../lib/history/historyWording';
import type { Standing } from '../../lib/history/standing';
import { hasRoutes } from '../../lib/plan/plan';
import { nextStepText, WORK_ON_NEXT } from '../../lib/plan/planWording';
import { REST_ASSUMED, scoreText } from '../../lib/wording';
import { PlanAdvice } from '../plan/PlanAdvice';
import { PlanFrame, PlanHeading } from '../plan/PlanFrame';
import { Text } from '../ui/Text';

type Props = { standing: Standing };

/** While a section is untried, trying it comes before any gain. */
export function StandingPlan({ standing }: Props): ReactNode {
  const idOnShow = useIdOnShow();
  const plan = useStandingPlan(standing);
  const tryNext = tryNextText(standing);
  return (
    <PlanFrame hasRoutes={hasRoutes(plan)}>
      <View testID={idOnShow('plan')}>
        {tryNext ? (
          <>
            <PlanHeading title={WORK_ON_NEXT} />
            <Text variant='strong'>{tryNext}</Text>
            <Text variant='small' tone='inkMuted'>
              {`${triedText(standing)} tried. ${REST_ASSUMED}: ${scoreText(standing)}\n${nextStepText(plan)}`}
            </Text>
          </>
        ) : (
          <PlanAdvice plan={plan} />
        )}
      </View>
    </PlanFrame>
  );
}
