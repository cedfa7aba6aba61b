import { fonts } from './typography';

/** Metro asset ids by font family. Not in the theme's index, which Node scripts import. */
export const FONT_ASSETS: Record<(typeof fonts)[keyof typeof fonts], number> = {
  [fonts.display]: require('@/assets/fonts/BricolageGrotesque-Bold.ttf'),
  [fonts.displayHeavy]: require('@/assets/fonts/BricolageGrotesque-ExtraBold.ttf'),
  [fonts.body]: require('@/assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fonts.bodyBold]: require('@/assets/fonts/PlusJakartaSans-Bold.ttf'),
  [fonts.mono]: require('@/assets/fonts/JetBrainsMono-Medium.ttf'),
  [fonts.monoBold]: require('@/assets/fonts/JetBrainsMono-Bold.ttf'),
};
