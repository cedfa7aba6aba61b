import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useJurisdictionDocumentsStore } from '@/stores/jurisdiction-documents.store';

import { SearchForm } from './SearchForm';
import { SearchResults } from './SearchResults';

/** The search form and its results. It searches for `designation` at once when there is one. */
export function DocumentFinder({ designation }: { designation: string | null }): ReactElement {
  const { t } = useTranslation();
  const search = useJurisdictionDocumentsStore((state) => state.search);
  const runSearch = useJurisdictionDocumentsStore((state) => state.runSearch);
  const clearSearch = useJurisdictionDocumentsStore((state) => state.clearSearch);

  useEffect(() => {
    if (designation) void runSearch(designation);
    // Results never outlive their screen, where they could pass for another parcel's.
    return clearSearch;
  }, [designation, runSearch, clearSearch]);

  return (
    <>
      <SearchForm
        key={designation}
        initialDesignation={designation}
        isSearching={search?.status === 'loading'}
        onSearch={runSearch}
      />
      {search === null && designation === null && (
        <EmptyState
          icon="manage-search"
          tone="violet"
          title={t('jurisdiction.search.promptTitle')}
          message={t('jurisdiction.search.promptMessage')}
        />
      )}
      {search && <SearchResults search={search} onRetry={() => runSearch(search.designation)} />}
    </>
  );
}
