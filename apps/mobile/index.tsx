import { registerRootComponent } from 'expo';

import { App } from './App';
import { readServiceUrls } from './config/urls';
import { nativeServices } from './services/native';

const services = { ...nativeServices, ...readServiceUrls() };

registerRootComponent(() => <App services={services} />);
