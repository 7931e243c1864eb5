export type AuthSessionResult =
  { status: 'redirected'; callbackUrl: string } | { status: 'cancelled' };

export interface SignInBrowser {
  /** A redirect to this URL, with any query string, ends the session. */
  redirectUrl: string;
  /**
   * Opens `startUrl` in the system's authentication session, which is ephemeral
   * on iOS. Android shares the browser's cookies, so the provider must be asked
   * for a fresh login. Rejects when the device has no browser.
   */
  openAuthSession(startUrl: string): Promise<AuthSessionResult>;
}
