// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import { createExpoConfig } from '../../apps/mobile/config/expo-config';

export default createExpoConfig({
  name: 'Lindero Dev',
  applicationId: 'com.lindero.app.dev',
  appDirectory: '../../apps/mobile',
});
