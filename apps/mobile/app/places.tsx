import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PlaceSearchBar } from '@/components/search/PlaceSearchBar';
import { PlaceSuggestions } from '@/components/search/PlaceSuggestions';
import { EmptyState, MenuRow, MenuSection, Screen, Text } from '@/components/ui';
import { useParcelLookup } from '@/hooks/useParcelLookup';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useMapStore } from '@/stores/map.store';
import { useSearchStore } from '@/stores/search.store';
import { colors } from '@/theme';
import { isSearchText, type Place } from '@/utils/geo';
import { TOWN_ZOOM } from '@/utils/map/camera';

const PROVINCE_ZOOM = 10;

export default function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const places = usePlaceSearch(query);
  const { openMap } = useParcelLookup();
  const isParcelQuery = places.length === 0 && isSearchText(query);

  function showPlace(place: Place): void {
    Keyboard.dismiss();
    useMapStore
      .getState()
      .showPoint(place, { zoom: place.kind === 'province' ? PROVINCE_ZOOM : TOWN_ZOOM });
    openMap();
  }

  function openSearch(): void {
    Keyboard.dismiss();
    useSearchStore.getState().receiveText(query);
  }

  function submit(): void {
    if (isParcelQuery) openSearch();
    else if (places[0] && query.trim() !== '') showPlace(places[0]);
  }

  return (
    <Screen header={<PlaceSearchBar query={query} onChangeQuery={setQuery} onSubmit={submit} />}>
      {places.length > 0 && (
        <>
          <PlaceSuggestions
            title={query.trim() === '' ? t('search.places.largest') : undefined}
            places={places}
            onSelect={showPlace}
          />
          <Text variant="caption" color={colors.textSecondary} align="center">
            {t('search.places.free')}
          </Text>
        </>
      )}
      {isParcelQuery && (
        <MenuSection>
          <MenuRow
            icon="search"
            tone="success"
            label={t('search.places.openSearch')}
            description={t('search.places.openSearchHelp')}
            onPress={openSearch}
          />
        </MenuSection>
      )}
      {places.length === 0 && !isParcelQuery && (
        // The wrapper keeps the message at the top, clear of the keyboard.
        <View>
          <EmptyState
            icon="search-off"
            title={t('search.places.emptyTitle')}
            message={t('search.places.emptyMessage')}
            action={{ label: t('common.goToMap'), onPress: openMap }}
          />
        </View>
      )}
    </Screen>
  );
}
