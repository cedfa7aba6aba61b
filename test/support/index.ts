export { expect } from '@playwright/test';

export { expectAccessible } from './accessibility';
export { API_URL, PORTAL_URL } from './environment';
export { test } from './fixtures';
export { EMPTY_POINTS, SAMPLES } from './samples';
export { scene } from './scene';
export { createEmail, TestUser } from './user';
