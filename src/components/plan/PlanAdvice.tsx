import type { ComponentProps, ReactNode } from 'react';
import { planTitle } from '../../lib/plan/planWording';
import { PlanHeading } from './PlanFrame';
import { PlanLines } from './PlanLines';

type Props = ComponentProps<typeof PlanLines> & { onToggle?: () => void };

/** A plan's heading and its lines. */
export function PlanAdvice({ onToggle, ...lines }: Props): ReactNode {
  return (
    <>
      <PlanHeading title={planTitle(lines.plan)} isOpen={lines.isOpen} onToggle={onToggle} />
      <PlanLines {...lines} />
    </>
  );
}
