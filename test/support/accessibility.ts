import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Runs axe for WCAG 2.1 AA. It retries, because a view that is fading in has low contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => listViolations(page), { timeout: 20_000 }).toEqual([]);
}
