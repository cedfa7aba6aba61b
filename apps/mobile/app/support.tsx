import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportForm } from '@/components/support/SupportForm';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useSessionStore } from '@/stores/session.store';
import type { SupportTicketResponse } from '@/types/api';

export default function SupportScreen(): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const account = useSessionStore((state) => state.account);
  const [sentTicket, setSentTicket] = useState<SupportTicketResponse | null>(null);
  if (account === null) return null;
  if (sentTicket === null) return <SupportForm account={account} onSent={setSentTicket} />;

  const messageKey = sentTicket.priority ? 'support.sent.priority' : 'support.replyTo';
  return (
    <Screen header={<ScreenHeader title={t('support.title')} />}>
      <EmptyState
        icon="mark-email-read"
        title={t('support.sent.title')}
        message={t(messageKey, { email: account.email })}
        action={{ label: t('support.sent.done'), onPress: goBack }}
      />
    </Screen>
  );
}
