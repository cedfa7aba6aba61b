import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioCard } from '@/components/account/RadioCard';
import { Badge, Skeleton, Text } from '@/components/ui';
import type { Plan } from '@/types/api';

import { PlanFeatures } from './PlanFeatures';

interface PlanCardProps {
  plan: Plan;
  price: string | null;
  isPriceLoading: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  plan,
  price,
  isPriceLoading,
  isCurrent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();

  function renderTrailing(): ReactElement | null {
    if (isCurrent) return <Badge label={t('plans.current')} tone="neutral" />;
    if (isPriceLoading) return <Skeleton width={96} height={16} />;
    if (price === null) return null;
    return <Text variant="smallBold">{t('plans.price', { price })}</Text>;
  }

  return (
    <RadioCard
      title={t(`common.plans.${plan}`)}
      trailing={renderTrailing()}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <PlanFeatures plan={plan} />
    </RadioCard>
  );
}
