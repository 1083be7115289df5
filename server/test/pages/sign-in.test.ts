import { describe, expect, it } from 'vitest';
import { countRows, createAccount, fetchAccount } from '../support/accounts.ts';
import {
  completeSignUp,
  EMAIL,
  fetchAuthorizationPage,
  submitSignIn,
  submitSignUp,
} from '../support/hosted-flow.ts';

describe('Create account', () => {
  it('asks password managers for a new password', async () => {
    expect((await fetchAuthorizationPage({ prompt: 'create' })).text).toContain(
      'autocomplete="new-password"',
    );
  });

  it.each([
    ['  Amara@Example.COM ', 'amara@example.com'],
    ['ａｍａｒａ＠example.com', 'amara@example.com'],
    ["o'neill+jobs@example.com", "o'neill+jobs@example.com"],
    ['José@münchen.example', 'josé@xn--mnchen-3ya.example'],
  ])('stores "%s" as %s', async (email, storedEmail) => {
    const tokens = await completeSignUp({ email });

    expect((await fetchAccount(tokens.access_token)).body.email).toBe(storedEmail);
  });

  it.each([
    [{ email: '' }, 'Enter your email address'],
    [{ email: 'amara@example' }, 'Enter an email address like'],
    [{ email: 'amara@example.com, ben@example.com' }, 'Enter an email address like'],
    [{ email: 'amara@example.com\r\nBcc: ben@example.com' }, 'Enter an email address like'],
    [{ email: `${'a'.repeat(243)}@example.com` }, '254 characters or fewer'],
    [{ password: 'a'.repeat(7) }, 'Use at least 8 characters'],
    [{ password: 'a'.repeat(129) }, 'Use 128 characters or fewer'],
  ])('explains what is wrong with %o', async (fields, message) => {
    const response = await submitSignUp(fields).expect(400);

    expect(response.text).toContain(message);
  });

  it.each(['a'.repeat(8), '🎓'.repeat(128)])('accepts a password at length limit %#', async (password) => {
    expect((await submitSignUp({ password })).status).toBe(302);
  });

  it('rejects an address that already has an account', async () => {
    await createAccount({ email: EMAIL });

    const response = await submitSignUp({ email: EMAIL.toUpperCase() }).expect(400);

    expect(response.text).toContain('already has an account');
  });

  it('creates one account from concurrent submissions', async () => {
    await Promise.all([submitSignUp(), submitSignUp()]);

    expect(await countRows('users')).toBe(1);
  });
});

describe('Sign in', () => {
  it('asks password managers for the saved password', async () => {
    expect((await fetchAuthorizationPage()).text).toContain('autocomplete="current-password"');
  });

  it('ignores the case of the address and spaces around it', async () => {
    await createAccount({ email: 'amara@example.com' });

    expect((await submitSignIn({ email: ' AMARA@example.com ' })).status).toBe(302);
  });

  it('accepts a password whose accents are composed differently', async () => {
    await submitSignUp({ password: 'crème brûlée'.normalize('NFD') });

    expect((await submitSignIn({ password: 'crème brûlée'.normalize('NFC') })).status).toBe(302);
  });

  it('gives one response to an unknown address and a wrong password', async () => {
    const unknownAddressResponse = await submitSignIn().expect(400);
    await createAccount({ email: EMAIL });

    const wrongPasswordResponse = await submitSignIn({ password: 'a wrong password' }).expect(400);

    expect(wrongPasswordResponse.text).toBe(unknownAddressResponse.text);
  });

  it('fills in the address, but not the password, after an error', async () => {
    const { text } = await submitSignIn({ password: 'a wrong password' });

    expect(text).toContain(`value="${EMAIL}"`);
    expect(text).not.toContain('a wrong password');
  });

  it('escapes the submitted address', async () => {
    expect((await submitSignIn({ email: '"><b>' })).text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('sets no cookie', async () => {
    await createAccount({ email: EMAIL });

    expect((await fetchAuthorizationPage()).headers).not.toHaveProperty('set-cookie');
    expect((await submitSignIn().expect(302)).headers).not.toHaveProperty('set-cookie');
  });

  it('lets the form redirect only to the app', async () => {
    const { headers } = await fetchAuthorizationPage();

    expect(headers['content-security-policy'].split(';')).toContain("form-action 'self' com.graddeck.app:");
  });

  it('keeps the opener of a pop-up', async () => {
    expect((await fetchAuthorizationPage()).headers['cross-origin-opener-policy']).toBe('unsafe-none');
  });
});
