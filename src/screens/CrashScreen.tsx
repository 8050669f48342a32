import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { APP_NAME } from '../lib/wording';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen title={APP_NAME}>
      <ScreenBody>
        <EmptyState
          icon='warning'
          title='Something went wrong'
          detail='Your saved tests are safe.'
          action='Back to Home'
          onAction={() => resetErrorBoundary()}
        />
      </ScreenBody>
    </Screen>
  );
}
