import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useParcelLookup } from '@/hooks/useParcelLookup';
import { useSessionStore } from '@/stores/session.store';
import type { SheetLookup } from '@/types/lookup';

import { FailureContent } from './FailureContent';
import { LoadingContent } from './LoadingContent';
import { LocatedContent, LocatingContent } from './LocationContent';
import { MessageContent } from './MessageContent';
import { OfferContent } from './OfferContent';

interface LookupContentProps {
  lookup: SheetLookup;
  onOpenSaved: (parcelId: string) => void;
  onLocate: () => void;
  onClose: () => void;
}

export function LookupContent({
  lookup,
  onOpenSaved,
  onLocate,
  onClose,
}: LookupContentProps): ReactElement {
  const { t } = useLocale();
  const router = useRouter();
  const { submitLookup } = useParcelLookup();
  const coversLaw1542 = useSessionStore((state) => state.account?.coversLaw1542 ?? false);

  function closeAndNavigate(path: '/search' | '/sign-in'): void {
    onClose();
    router.navigate(path);
  }

  switch (lookup.phase) {
    case 'offer':
      return (
        <OfferContent
          offer={lookup}
          onSubmit={submitLookup}
          onOpenSaved={onOpenSaved}
          onClose={onClose}
        />
      );
    case 'loading':
      return <LoadingContent request={lookup.request} onCancel={onClose} />;
    case 'failed':
      return (
        <FailureContent
          lookup={lookup}
          coversLaw1542={coversLaw1542}
          onSubmit={submitLookup}
          onSearch={() => closeAndNavigate('/search')}
          onSignIn={() => closeAndNavigate('/sign-in')}
          onClose={onClose}
        />
      );
    case 'locating':
      return <LocatingContent onCancel={onClose} />;
    case 'located':
      return (
        <LocatedContent
          fix={lookup}
          onSubmit={submitLookup}
          onLocate={onLocate}
          onClose={onClose}
        />
      );
    case 'location_failed':
      return (
        <MessageContent
          icon="gps-off"
          tone="warning"
          title={t('lookup.location.failedTitle')}
          help={t('lookup.location.failedMessage')}
          onClose={onClose}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onLocate} />
        </MessageContent>
      );
    case 'location_denied':
      return (
        <MessageContent
          icon="location-off"
          tone="neutral"
          title={t('lookup.location.deniedTitle')}
          help={t('lookup.location.deniedMessage')}
          onClose={onClose}
        >
          <Button
            icon="search"
            label={t('lookup.goToSearch')}
            onPress={() => closeAndNavigate('/search')}
          />
        </MessageContent>
      );
  }
}
