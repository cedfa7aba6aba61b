import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ListMenu } from '@/components/parcels/ListMenu';
import { ListTabs } from '@/components/parcels/ListTabs';
import { ParcelListPanel } from '@/components/parcels/ParcelListPanel';
import { RowMenu } from '@/components/parcels/RowMenu';
import { Screen, ScreenHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRemoveEntry } from '@/hooks/useRemoveEntry';
import type { ListEntry, ListName } from '@/types/snapshot';

function openParcel({ parcel }: ListEntry): void {
  Keyboard.dismiss();
  // Unlike `push`, `navigate` opens one screen for a double tap.
  router.navigate({ pathname: '/parcel/[id]', params: { id: parcel.id } });
}

export default function ParcelsScreen(): ReactElement {
  const { t } = useLocale();
  const removeEntry = useRemoveEntry();
  const [listName, setListName] = useState<ListName>('history');
  const [menuEntry, setMenuEntry] = useState<ListEntry | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          isLarge
          title={t('parcels.title')}
          trailing={<ListMenu listName={listName} />}
        />
      }
    >
      <ListTabs selected={listName} onSelect={setListName} />
      <ParcelListPanel
        listName={listName}
        onOpen={openParcel}
        onShowOptions={setMenuEntry}
        onRemove={removeEntry}
        onGoToMap={() => router.navigate('/')}
      />
      {menuEntry && (
        <RowMenu
          entry={menuEntry}
          onOpen={openParcel}
          onRemove={removeEntry}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </Screen>
  );
}
