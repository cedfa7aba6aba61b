import type es from '../es/sources';
import type { Translation } from '../types';

export default {
  title: 'Sources and disclaimer',
  disclaimer: {
    title: 'For reference only',
    unofficial:
      'Lindero is a private app, not an official government product. Its information is not for legal procedures.',
    notShown:
      'It does not show owners, liens or litigation. Before you buy, request a legal status certificate from the Title Registry, and consult a surveyor and a lawyer.',
    incomplete:
      'The Registry’s digital map may be incomplete, and a zone marked “not checked” is not free of risk.',
    law1542NotCovered: 'Law 1542 parcels are not covered.',
  },
  government: 'Government data',
  other: 'Maps and credits',
  credits: {
    registry: {
      name: 'Real Estate Registry',
      description: 'Boundaries, area and details of each parcel, from its public parcel inquiry.',
    },
    ministry: {
      name: 'Ministry of Environment and Natural Resources',
      description:
        'National protected-areas system and environmental zones. Lindero computes the overlaps.',
    },
    googleMaps: {
      name: 'Google Maps',
      description:
        'Street map and satellite imagery. They can be a few meters off from the boundaries.',
    },
    openStreetMap: {
      name: 'OpenStreetMap',
      description: 'Coastline and border. © OpenStreetMap contributors, ODbL 1.0.',
    },
    geoNames: { name: 'GeoNames', description: 'A selection of place names, CC BY 4.0.' },
    fonts: {
      name: 'Typefaces',
      description:
        'Bricolage Grotesque, Plus Jakarta Sans and JetBrains Mono, SIL Open Font License 1.1.',
    },
  },
  linkFailed: 'Could not open the link',
} satisfies Translation<typeof es>;
