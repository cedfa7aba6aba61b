import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, MenuRow, MenuSection, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { colors } from '@/theme';
import type { Account } from '@/types/api';
import { hasJurisdictionAccess, hasPrioritySupport } from '@/utils/plan';

export function AccountMenu({ account }: { account: Account }): ReactElement {
  const { t, language } = useLocale();
  const router = useRouter();
  const isJurisdictionLocked = !hasJurisdictionAccess(account);

  return (
    <>
      <MenuSection title={t('account.menu.preferences')}>
        <MenuRow
          icon="translate"
          tone="info"
          label={t('account.language.title')}
          trailing={
            <Text variant="caption" color={colors.textSecondary}>
              {t(`account.language.names.${language}`)}
            </Text>
          }
          onPress={() => router.push('/language')}
        />
        <MenuRow
          icon="description"
          tone="violet"
          label={t('account.menu.jurisdiction')}
          trailing={
            isJurisdictionLocked && (
              <View role="img" aria-label={t('account.menu.jurisdictionLocked')}>
                <Icon name="lock" size={18} color={colors.textSecondary} />
              </View>
            )
          }
          onPress={() =>
            router.push(isJurisdictionLocked ? '/plans?reason=jurisdiction' : '/jurisdiction')
          }
        />
      </MenuSection>
      <MenuSection title={t('account.menu.help')}>
        <MenuRow
          icon="support-agent"
          tone="success"
          label={t('account.menu.support')}
          description={
            hasPrioritySupport(account) ? t('plans.features.prioritySupport') : undefined
          }
          onPress={() => router.push('/support')}
        />
        <MenuRow
          icon="gavel"
          tone="warning"
          label={t('sources.title')}
          onPress={() => router.push('/sources')}
        />
      </MenuSection>
    </>
  );
}
