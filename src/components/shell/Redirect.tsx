import { useEffect, type ReactNode } from 'react';
import { useExits } from '../../hooks/useExits';
import { showToast } from '../../store/toast';

type Props = { to: 'Home' | 'Exams' | 'Progress'; reason: string };

/** Leaves a link that leads nowhere, and says why. */
export function Redirect({ to, reason }: Props): ReactNode {
  const { replace } = useExits();
  useEffect(() => {
    // On a first load the navigator takes no action until after its screens' effects.
    const timer = setTimeout(() => {
      replace(to);
      showToast(reason, { isError: true });
    });
    return () => clearTimeout(timer);
  }, [replace, to, reason]);
  return null;
}
