import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { useSessionStore } from '@/stores/session.store';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedOut = useSessionStore((state) => state.status === 'signedOut');
  return (
    <Screen>
      <EmptyState
        icon="wrong-location"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t(isSignedOut ? 'common.signInAgain' : 'common.goToMap'),
          onPress: () => router.dismissTo(isSignedOut ? '/sign-in' : '/'),
        }}
      />
    </Screen>
  );
}
