import type { ReactElement } from 'react';

import { PlanPicker } from '@/components/plans/PlanPicker';
import { useSessionStore } from '@/stores/session.store';

export default function PlansScreen(): ReactElement | null {
  const account = useSessionStore((state) => state.account);
  return account && <PlanPicker account={account} />;
}
