import type { Services } from '@/types/services';

let registeredServices: Services | null = null;

/** Makes the entry point's services available to stores and services, which live outside React. */
export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (registeredServices === null) {
    throw new Error('getServices() was called before <App services> rendered');
  }
  return registeredServices;
}
