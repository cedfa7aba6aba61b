import type es from '../es/map';
import type { Translation } from '../types';

export default {
  searchPlace: 'Search for a place',
  quota: {
    remaining_one: '{{count}} of {{limit}} left',
    remaining_other: '{{count}} of {{limit}} left',
    unlimited: 'Unlimited',
    hint: 'Queries this month. Opens the plans.',
    exhaustedTitle: 'No queries left this month',
    exhaustedMessage: 'They renew on {{date}}. Your parcels stay available.',
    viewPlans: 'See plans',
  },
  hint: {
    farTitle: 'Tap the map to zoom in',
    farMessage: 'Then pick the parcel by its outline.',
    title: 'Tap a parcel',
    message: 'It only counts if we find a new one.',
  },
  locate: 'Which parcel am I on?',
  savedParcel: 'Saved parcel: {{name}}',
  layers: {
    title: 'Map layers',
    baseMap: 'Base map',
    street: 'Street',
    satellite: 'Satellite',
    outlines: 'Parcel outlines',
    outlinesHelp: 'Shown when you zoom in. They use no queries.',
    zones: 'Environmental zones',
    zonesHelp: 'Protected, buffer and flood zones.',
    legend: 'Zone legend',
  },
  outlineStatus: {
    loading: 'Loading outlines…',
    too_far: 'Zoom in to see outlines',
    partial: 'Zoom in to see every outline',
    failed: 'Outlines unavailable',
  },
  zoneStatus: { loading: 'Loading zones…', failed: 'Zones unavailable' },
} satisfies Translation<typeof es>;
