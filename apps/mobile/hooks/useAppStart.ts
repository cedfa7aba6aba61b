import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { i18n } from '@/i18n';
import { getDeviceLanguage } from '@/services/language.service';
import { useSessionStore } from '@/stores/session.store';
import { FONT_ASSETS } from '@/theme/font-assets';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored session behind the splash screen. Returns true when done. */
export function useAppStart(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialIcons.font });
  const isRestoring = useSessionStore((state) => state.status === 'restoring');
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (useSessionStore.getState().status !== 'restoring') return;
    void i18n.changeLanguage(getDeviceLanguage());
    void useSessionStore.getState().restore();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
