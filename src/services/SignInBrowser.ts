export type AuthSessionResult =
  { status: 'redirected'; callbackUrl: string } | { status: 'cancelled' };

export interface SignInBrowser {
  /** A redirect to this URL, with any query string, ends the session. */
  redirectUrl: string;
  /** True when each session starts without cookies and leaves none behind. */
  isEphemeral: boolean;
  /** Opens `startUrl` in the system's authentication session. Rejects when the device has no browser. */
  openAuthSession(startUrl: string): Promise<AuthSessionResult>;
}
