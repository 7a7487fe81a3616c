import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        illustration="problem"
        title={t('crash.title')}
        message={t('crash.message')}
        actions={[{ label: t('crash.restart'), onPress: () => resetErrorBoundary() }]}
      />
    </Screen>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices().dependencies;
  return (
    <ReactErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.reportError(error, 'render')}
    >
      {children}
    </ReactErrorBoundary>
  );
}
