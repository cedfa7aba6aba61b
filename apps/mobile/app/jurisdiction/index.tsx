import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectForm } from '@/components/jurisdiction/ConnectForm';
import { ConnectIntro } from '@/components/jurisdiction/ConnectIntro';
import { ConnectionCard } from '@/components/jurisdiction/ConnectionCard';
import { DocumentFinder } from '@/components/jurisdiction/DocumentFinder';
import { DownloadList } from '@/components/jurisdiction/DownloadList';
import { EmptyState, Notice, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { getServices } from '@/services/registry';
import { useJurisdictionDocumentsStore } from '@/stores/jurisdiction-documents.store';
import { useJurisdictionStore } from '@/stores/jurisdiction.store';
import { useSessionStore } from '@/stores/session.store';
import { radii } from '@/theme';
import { parseDesignation } from '@/utils/geo';
import { hasJurisdictionAccess } from '@/utils/plan';

function PortalAccess({ designation }: { designation: string | null }): ReactElement {
  const { t } = useTranslation();
  const { isRestoring, connection, connect, disconnect } = useJurisdictionStore();

  if (isRestoring) return <Skeleton height={220} radius={radii.card} />;
  return (
    <>
      {connection ? (
        <ConnectionCard connection={connection} onDisconnect={disconnect} />
      ) : (
        <ConnectIntro designation={designation} />
      )}
      {connection?.status === 'connected' ? (
        <DocumentFinder designation={designation} />
      ) : (
        <>
          <ConnectForm connection={connection} onConnect={connect} />
          <Notice
            tone="success"
            icon="lock-outline"
            title={t('jurisdiction.connect.privacyTitle')}
            message={t('jurisdiction.connect.privacyMessage')}
          />
        </>
      )}
    </>
  );
}

export default function JurisdictionScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const parameters = useLocalSearchParams<{ designation?: string }>();
  const account = useSessionStore((state) => state.account);
  const downloads = useJurisdictionDocumentsStore((state) => state.downloads);
  const deleteDownload = useJurisdictionDocumentsStore((state) => state.deleteDownload);
  const parsed = parseDesignation(String(parameters.designation ?? ''));
  const designation = parsed.ok ? parsed.value.designation : null;

  if (account && !hasJurisdictionAccess(account)) {
    const params = { reason: 'jurisdiction', ...(designation && { designation }) };
    return <Redirect href={{ pathname: '/plans', params }} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('jurisdiction.title')} />}>
      {getServices().portalUrl === null ? (
        <EmptyState
          icon="account-balance"
          tone="violet"
          title={t('jurisdiction.unavailable.title')}
          message={t('jurisdiction.unavailable.message')}
          action={{
            label: t('jurisdiction.unavailable.action'),
            onPress: () => router.push('/support'),
          }}
        />
      ) : (
        <PortalAccess designation={designation} />
      )}
      <DownloadList downloads={downloads} onDelete={deleteDownload} />
    </Screen>
  );
}
