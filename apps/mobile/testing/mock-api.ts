import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/services/api.client';

/** Answers the app's API requests. One without a handler fails as `service_unavailable`. */
export const mockApi = new MockAdapter(apiClient);

afterEach(() => mockApi.reset());
