import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, MenuRow, MenuSection } from '@/components/ui';
import type { Place, PlaceKind } from '@/utils/geo';

const ICONS: Record<PlaceKind, IconName> = {
  province: 'map',
  municipality: 'location-city',
  town: 'place',
  neighborhood: 'holiday-village',
};

interface PlaceSuggestionsProps {
  title?: string;
  places: Place[];
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({ title, places, onSelect }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuSection title={title}>
      {places.map((place) => (
        <MenuRow
          key={`${place.name},${place.lat},${place.lon}`}
          icon={ICONS[place.kind]}
          tone={place.kind === 'province' ? 'neutral' : 'success'}
          label={place.name}
          description={t(`search.places.kinds.${place.kind}`, { province: place.province })}
          onPress={() => onSelect(place)}
        />
      ))}
    </MenuSection>
  );
}
