import type { ComponentProps, ReactNode } from 'react';
import { planTitle } from '../../lib/planWording';
import type { IconName } from '../../theme/icons';
import { PlanHeading } from './PlanFrame';
import { PlanLines } from './PlanLines';

type Props = ComponentProps<typeof PlanLines> & { icon?: IconName };

/** A plan's heading and its lines. */
export function PlanAdvice({ icon, ...lines }: Props): ReactNode {
  return (
    <>
      <PlanHeading title={planTitle(lines.plan)} icon={icon} />
      <PlanLines {...lines} />
    </>
  );
}
