/** The only login that the fake Jurisdiction portal accepts. */
export const PORTAL_LOGIN = { username: 'agrimensor', password: 'mensura-108-05' };
