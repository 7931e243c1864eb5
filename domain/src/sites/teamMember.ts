/** A person who records on a shared device without an account. */
export type TeamMember = {
  id: string;
  siteId: string;
  displayName: string;
  active: boolean;
};
