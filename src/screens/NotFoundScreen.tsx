import type { ReactNode } from 'react';
import { Redirect } from '../components/shell/Redirect';

export function NotFoundScreen(): ReactNode {
  return <Redirect to='Home' reason="That page wasn't found." />;
}
