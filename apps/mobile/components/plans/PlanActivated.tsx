import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Footer, IconTile, Screen, ScreenHeader, Text } from '@/components/ui';
import { playHaptic } from '@/services/haptics.service';
import { spacing } from '@/theme';
import type { Plan } from '@/types/api';

import { PlanFeatures } from './PlanFeatures';

interface PlanActivatedProps {
  plan: Plan;
  continueAction: { label: string; onPress: () => void };
}

export function PlanActivated({ plan, continueAction }: PlanActivatedProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => playHaptic('success'), []);

  return (
    <Screen
      header={<ScreenHeader title={t('plans.title')} />}
      footer={
        <Footer>
          <Button {...continueAction} />
        </Footer>
      }
    >
      <View aria-live="polite" style={styles.content}>
        <IconTile icon="verified" tone="success" size={88} isRound />
        <Text role="heading" variant="title" align="center">
          {t('plans.activated.title', { plan: t(`common.plans.${plan}`) })}
        </Text>
        <Card style={styles.features}>
          <PlanFeatures plan={plan} />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  features: { alignSelf: 'stretch', marginBottom: spacing.xxl },
});
