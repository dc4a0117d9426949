import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslator } from '@/hooks/useLanguage';
import { MessageView } from './MessageView';

export function RenderErrorView({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useTranslator();
  return (
    <MessageView
      icon="alert-circle-outline"
      title={t('common.renderFailed')}
      message={t('common.renderFailedDetail')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}
