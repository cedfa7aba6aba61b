import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { readServiceUrls } from '@/config/urls';
import { nativeServices } from '@/services/native';

import { fakeBilling } from '../fakeBilling';

const services = { ...nativeServices, ...readServiceUrls(), billing: fakeBilling };

registerRootComponent(() => <App services={services} />);
