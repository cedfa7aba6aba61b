export { listRowBadges } from './badges';
export { filterEntries } from './filter';
export {
  buildListItems,
  getEntryTimestamp,
  getListName,
  type ListItem,
  type ListRow,
} from './items';
export { getShortLocation } from './location';
