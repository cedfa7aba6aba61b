import type es from '../es/lookup';
import type { Translation } from '../types';

export default {
  loading: 'Querying the Registry…',
  lookUpHere: 'Look up here',
  notCounted: 'No query was used.',
  goToSearch: 'Go to Search',
  lateResult: 'The Registry had already found the parcel. It is in your history.',
  openLateResult: 'Open',
  offer: {
    imprecise_tap: {
      title: 'Is this the parcel?',
      message: 'Check where the pin landed. If you want another one, tap it on the map.',
    },
    approximate: {
      title: 'This point is approximate',
      message: 'It may fall on a neighboring parcel. Tap the one that you want on the map.',
    },
    saved_overlap: {
      title: 'Several parcels overlap here',
      message: 'A smaller parcel lies over the one that you saved.',
    },
    openSaved: 'Open the saved one',
  },
  location: {
    locating: 'Finding your location…',
    locatingHelp: 'GPS is more accurate outdoors.',
    accuracy: 'GPS accuracy: ±{{meters}} m',
    unknownAccuracy: 'GPS accuracy unknown',
    poorAccuracy: "At this accuracy you could look up a neighbor's parcel.",
    lookUp: 'Look up this parcel',
    lookUpAnyway: 'Look up anyway',
    locateAgain: 'Locate me again',
    failedTitle: 'We could not locate you',
    failedMessage: "Turn on your phone's location and try outdoors.",
    deniedTitle: 'No access to your location',
    deniedMessage: 'You can paste coordinates or a link in Search, or allow location in Settings.',
  },
  failure: {
    outside: 'Point is outside the Dominican Republic',
    outsideHelp: 'Choose a point on land, inside the country.',
    noParcel: 'No registered parcel here',
    noDesignation: 'No parcel has this designation',
    checkDigits: 'Check the 12 digits.',
    incompleteMap: "The Registry's digital map may be incomplete.",
    law1542NotCovered: 'Law 1542 parcels are not covered.',
    sourceHelp: 'The problem is at the Real Estate Registry. Try again in a moment.',
    rateLimited: 'Too many queries in a row',
    rateLimitedHelp: 'Wait a moment and try again.',
    retryIn: 'Retry in {{seconds}} s',
    offline: 'Connection needed to look up a parcel',
    offlineHelp: 'Check your signal. If you retry, the same parcel is not counted twice.',
    expired: 'Sign in to look up a parcel',
    expiredHelp: 'Your parcels are still on this phone.',
    generic: 'We could not complete the query',
  },
} satisfies Translation<typeof es>;
