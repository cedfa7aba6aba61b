import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioCard } from '@/components/account/RadioCard';
import { Notice, Screen, ScreenHeader, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useLanguageStore } from '@/stores/language.store';
import { colors, spacing } from '@/theme';
import type { Language } from '@/types/api';

const LANGUAGES: Language[] = ['es', 'en'];

export default function LanguageScreen(): ReactElement {
  const { t, language: currentLanguage } = useLocale();
  const submitLanguage = useLanguageStore((state) => state.submit);
  const isUnsent = useLanguageStore((state) => state.failure === 'retryable');

  return (
    <Screen header={<ScreenHeader title={t('account.language.title')} />}>
      <Text color={colors.textSecondary}>{t('account.language.description')}</Text>
      <View role="radiogroup" aria-label={t('account.language.title')} style={styles.options}>
        {LANGUAGES.map((language) => (
          <RadioCard
            key={language}
            title={t(`account.language.names.${language}`)}
            isSelected={language === currentLanguage}
            onSelect={() => submitLanguage(language)}
          >
            <Text variant="caption" color={colors.textSecondary}>
              {t(`account.language.descriptions.${language}`)}
            </Text>
          </RadioCard>
        ))}
      </View>
      {isUnsent && <Notice tone="info" icon="cloud-off" message={t('account.language.pending')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
