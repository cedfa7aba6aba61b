import fc from 'fast-check';

import { extractSignInCode, parseEmail } from './sign-in-input';

describe('parseEmail', () => {
  it.each([
    ' Ana@Example.com\n',
    '\u200eana@example.com\u00a0',
    'mailto:ana@example.com',
    'Ana Pérez <ana@example.com>',
    '"Pérez, Ana" <ana@example.com>',
    '(ana@example.com),',
    'ana@example.com.',
    'ana＠example.com',
  ])('reads %j', (text) => {
    expect(parseEmail(text)).toEqual({ ok: true, email: 'ana@example.com' });
  });

  it.each([
    '',
    'ana',
    'ana@example',
    'ana@example,com',
    'ana perez@example.com',
    'a@b@example.com',
  ])('refuses %j', (text) => {
    expect(parseEmail(text)).toEqual({ ok: false, error: 'invalid_email' });
  });

  it('names two addresses as the cause', () => {
    expect(parseEmail('ana@example.com, luis@example.com')).toEqual({
      ok: false,
      error: 'multiple_emails',
    });
  });

  it('accepts its own result unchanged', () => {
    const property = fc.property(fc.emailAddress(), (text) => {
      expect(parseEmail(text)).toEqual({ ok: true, email: text });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('extractSignInCode', () => {
  it.each([
    '042817',
    ' 042 817 ',
    '042-817',
    '０４２８１７',
    'Válido por 10 minutos: 042817.',
    '0428179',
  ])('reads %j', (text) => {
    expect(extractSignInCode(text)).toBe('042817');
  });
});
