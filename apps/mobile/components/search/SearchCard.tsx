import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, Card, Text, Touchable } from '@/components/ui';
import { useParcelLookup } from '@/hooks/useParcelLookup';
import { useSearchForm } from '@/hooks/useSearchForm';
import { useSearchStore } from '@/stores/search.store';
import { useSessionStore } from '@/stores/session.store';
import { colors, sizes, spacing } from '@/theme';
import { FIELDS_BY_METHOD, type SearchField } from '@/utils/search/form';

import { DroppedPinHelp, Law1542Help, ShortLinkStatus } from './Guidance';
import { DesignationPreview, PointPreview } from './Preview';
import { SearchInput } from './SearchInput';

/** The selected tab's fields, what their text means, and Submit. */
export function SearchCard(): ReactElement {
  const { t } = useTranslation();
  const { form, changeText, pasteText, clearTexts } = useSearchStore();
  const { interpretation, shortLinkErrorCode, retryShortLink, submit } = useSearchForm();
  const { openMap } = useParcelLookup();
  const coversLaw1542 = useSessionStore((state) => state.account?.coversLaw1542 ?? false);
  const northingInput = useRef<TextInput>(null);

  const fields = FIELDS_BY_METHOD[form.method];
  const failure = interpretation.status === 'invalid' ? interpretation : null;
  const isApproximate = interpretation.status === 'point' && interpretation.approximation !== null;
  const getError = (field: SearchField): string | null =>
    failure?.field === field ? t(`search.causes.${failure.cause}`) : null;

  return (
    <Card style={styles.card}>
      {fields.map((field) => (
        <SearchInput
          key={field}
          ref={field === 'northing' ? northingInput : undefined}
          field={field}
          text={form.texts[field]}
          error={getError(field)}
          onChangeText={(text) => changeText(field, text)}
          onPaste={(text) => pasteText(field, text)}
          onSubmit={field === 'easting' ? () => northingInput.current?.focus() : submit}
        />
      ))}
      {fields.some((field) => form.texts[field] !== '') && (
        <Touchable onPress={clearTexts} style={styles.clear}>
          <Text variant="captionBold" color={colors.primaryText}>
            {t('search.clear')}
          </Text>
        </Touchable>
      )}

      {interpretation.status === 'point' && <PointPreview {...interpretation} />}
      {interpretation.status === 'designation' && <DesignationPreview {...interpretation} />}
      {interpretation.status === 'short_link' && (
        <ShortLinkStatus errorCode={shortLinkErrorCode} onRetry={retryShortLink} />
      )}
      {(failure?.cause === 'name_only' ||
        failure?.cause === 'unknown_site' ||
        failure?.cause === 'route_without_destination') && <DroppedPinHelp />}
      {failure?.cause === 'law_1542_name' && (
        <Law1542Help isCovered={coversLaw1542} onOpenMap={openMap} />
      )}

      <Button
        icon={isApproximate ? 'map' : 'search'}
        label={t(isApproximate ? 'search.showOnMap' : 'search.submit')}
        isDisabled={!('request' in interpretation)}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.screen },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingTop: 6,
    paddingHorizontal: spacing.screen,
  },
});
