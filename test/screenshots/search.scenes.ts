import { API_URL, expect, scene } from '../support';
import { enterSearchText, getSearchTab } from '../support/search';

const SHORT_LINK = 'https://maps.app.goo.gl/LinderoPin';

scene('search', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user, '/search');
  await expect(getSearchTab(page, t, 'coords')).toBeVisible();
  await capture('search-empty');

  const states = [
    ['coordinates', 'coords', '18°27\'57.8"N 69°55\'41.4"O'],
    ['link-without-coordinates', 'link', 'https://maps.apple.com/?q=Moca'],
    ['designation-incomplete', 'designation', '40042109068'],
    ['utm', 'utm', '19Q 402000 2042000'],
  ] as const;
  for (const [name, method, text] of states) {
    await enterSearchText(page, t, method, text);
    await capture(`search-${name}`);
  }
});

scene('search messages', async ({ app, user, page, t, capture }) => {
  await app.open(user, '/search');
  const states = [
    ['corrected', 'coords', '69.928164, 18.466048'],
    ['low-precision', 'coords', '19.45, -70.69'],
    ['two-points', 'coords', '18.4861, -69.9312 y 19.4512, -70.6912'],
    ['outside', 'coords', '18.2000, -69.9000'],
    ['link-viewport', 'link', 'https://www.google.com/maps/@19.293679,-70.249759,19z'],
    ['designation-empty', 'designation', ''],
    ['condominium', 'designation', '400421090689 : B-302'],
    ['law-1542', 'designation', 'Parcela 214-B, D.C. 6'],
    ['utm-datum', 'utm', '402000 2042000 NAD27'],
  ] as const;
  for (const [name, method, text] of states) {
    await enterSearchText(page, t, method, text);
    await capture(`search-${name}`);
  }
});

scene('search without a Law 1542 layer', async ({ app, user, page, t, capture }) => {
  const account = { ...(await user.getAccount()), coversLaw1542: false };
  await page.route(`${API_URL}/me`, (route) => route.fulfill({ json: account }));
  await app.open(user, '/search');
  await enterSearchText(page, t, 'designation', 'Parcela 214-B, D.C. 6');
  await capture('search-law-1542-not-covered');
});

scene('search with a short link', async ({ app, user, page, t, capture }) => {
  await app.open(user, '/search');
  const pendingRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route(`${API_URL}/links/resolve`, (route) => resolve(() => route.abort()), {
      times: 1,
    });
  });
  await enterSearchText(page, t, 'link', SHORT_LINK);
  const abortRequest = await pendingRoute;
  await capture('search-short-link-resolving');

  await abortRequest();
  await capture('search-short-link-offline');

  await page
    .getByRole('button', { name: t('common.retry') })
    .last()
    .click();
  await expect(page.getByText(t('search.preview.near', { place: 'Santo Domingo' }))).toBeVisible();
  await capture('search-short-link');
});

scene('places', { tag: '@main' }, async ({ app, user, page, t, capture }) => {
  await app.open(user, '/places');
  const states = [
    ['default', ''],
    ['suggestions', 'san jose'],
    ['no-match', 'Calle El Conde'],
    ['coordinates', '18.4861, -69.9312'],
  ];
  for (const [name, query] of states) {
    await page.getByLabel(t('search.places.label')).fill(query);
    await capture(`places-${name}`);
  }
});
