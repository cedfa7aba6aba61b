import { type ReactElement, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n';
import { registerServices } from '@/services/registry';
import type { Services } from '@/types/services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  // An effect would run after the children's first render, which already needs the services.
  useState(() => registerServices(services));
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
