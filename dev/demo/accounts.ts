/** This file imports nothing, so that the browser preview can use it. */
export const DEMO_ACCOUNTS = {
  admin: { email: 'admin@hartwell.example', displayName: 'Helen Okafor' },
  manager: { email: 'manager@hartwell.example', displayName: 'Marcus Reid' },
  cook: { email: 'cook@hartwell.example', displayName: 'Carol Jenkins' },
} as const;
