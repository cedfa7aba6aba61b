import type { Page } from '@playwright/test';

const THIRD_PARTY_PATTERNS = [
  // Chromium logs every failed request, including those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web has no native animation driver.
  /`useNativeDriver` is not supported/,
];

/** Collects a page's uncaught errors, console errors and console warnings. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...THIRD_PARTY_PATTERNS];

  constructor(page: Page) {
    page.on('pageerror', (error) => this.messages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        this.messages.push(message.text());
      }
    });
  }

  /** Accepts messages that the test provokes on purpose. */
  allow(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter((text) => !this.allowedPatterns.some((p) => p.test(text)));
  }
}
