import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/stores/session.store';
import { hasJurisdictionAccess } from '@/utils/plan';

export default function JurisdictionLayout(): ReactElement | null {
  const { designation } = useGlobalSearchParams<{ designation?: string }>();
  const account = useSessionStore((state) => state.account);

  if (account === null) return null;
  if (!hasJurisdictionAccess(account)) {
    return (
      <Redirect href={{ pathname: '/plans', params: { reason: 'jurisdiction', designation } }} />
    );
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}
