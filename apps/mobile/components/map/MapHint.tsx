import { type ReactElement, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useMapStore } from '@/stores/map.store';
import type { Quota } from '@/types/api';
import { formatDate } from '@/utils/format';
import { isQuotaExhausted } from '@/utils/plan';

import { HintCard } from './HintCard';

interface MapHintProps {
  quota: Quota | undefined;
  isAtParcelZoom: boolean;
  onPlansPress: () => void;
}

/** The exhausted quota, or else the first-use hint. */
export function MapHint({
  quota,
  isAtParcelZoom,
  onPlansPress,
}: MapHintProps): ReactElement | null {
  const { t, language } = useLocale();
  const showsHint = useMapStore((state) => state.showsHint);
  const setPreferences = useMapStore((state) => state.setPreferences);
  const [isQuotaHintClosed, setIsQuotaHintClosed] = useState(false);

  if (quota && isQuotaExhausted(quota)) {
    const date = formatDate(quota.resetsAt, language, 'longDay');
    return isQuotaHintClosed ? null : (
      <HintCard
        icon="hourglass-empty"
        tone="warning"
        title={t('map.quota.exhaustedTitle')}
        message={t('map.quota.exhaustedMessage', { date })}
        action={{ label: t('map.quota.viewPlans'), onPress: onPlansPress }}
        onClose={() => setIsQuotaHintClosed(true)}
      />
    );
  }
  return showsHint ? (
    <HintCard
      icon="touch-app"
      tone="success"
      title={t(isAtParcelZoom ? 'map.hint.title' : 'map.hint.farTitle')}
      message={t(isAtParcelZoom ? 'map.hint.message' : 'map.hint.farMessage')}
      onClose={() => setPreferences({ showsHint: false })}
    />
  ) : null;
}
