import { type ErrorBoundaryProps, router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { colors } from '@/theme';

/** Replaces a screen whose render threw. Going to the Map leaves a screen that keeps throwing. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);

  function goToMap(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <View style={styles.screen}>
      <View>
        <EmptyState
          icon="report-problem"
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
      <Button variant="link" label={t('common.goToMap')} onPress={goToMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
