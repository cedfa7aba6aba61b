import account from './account';
import auth from './auth';
import common from './common';
import errors from './errors';
import exportSection from './export';
import jurisdiction from './jurisdiction';
import lookup from './lookup';
import map from './map';
import parcel from './parcel';
import parcels from './parcels';
import plans from './plans';
import report from './report';
import search from './search';
import sources from './sources';
import support from './support';

export default {
  account,
  auth,
  common,
  errors,
  export: exportSection,
  jurisdiction,
  lookup,
  map,
  parcel,
  parcels,
  plans,
  report,
  search,
  sources,
  support,
};
