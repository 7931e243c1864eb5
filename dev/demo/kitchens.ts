import { DEMO_ACCOUNTS } from './accounts';

export type Kitchen = {
  name: string;
  /** Identifies the site even after it is renamed in the app. */
  externalId: string;
  cook: { email: string; displayName: string };
  teamNames: string[];
  /** The share of checks that are missed, late or failed. */
  incidentRate: number;
};

/** The demo cook's kitchen. It opens every day, so that Today is never empty. */
export const PRIMARY_KITCHEN: Kitchen = {
  name: 'Oakfield School',
  externalId: 'HW-101',
  cook: DEMO_ACCOUNTS.cook,
  teamNames: ['Priya Shah', 'Tomasz Wójcik', 'Dee Campbell'],
  incidentRate: 0.04,
};

/** Its tablet has not been in contact for several days. */
export const SILENT_KITCHEN: Kitchen = {
  name: 'Mill Lane Infants',
  externalId: 'HW-106',
  cook: { email: 'joan.price@hartwell.example', displayName: 'Joan Price' },
  teamNames: ['Leah Morris'],
  incidentRate: 0.06,
};

export const KITCHENS: Kitchen[] = [
  PRIMARY_KITCHEN,
  {
    name: 'St Bride’s Primary',
    externalId: 'HW-102',
    cook: { email: 'sian.evans@hartwell.example', displayName: 'Siân Evans' },
    teamNames: ['Amina Yusuf', 'Kelly Brooks'],
    incidentRate: 0.01,
  },
  {
    name: 'Riverside Academy',
    externalId: 'HW-103',
    cook: { email: 'dan.foster@hartwell.example', displayName: 'Dan Foster' },
    teamNames: ['Ioana Mureșan', 'Ben Clarke', 'Mei Chen'],
    incidentRate: 0.2,
  },
  {
    name: 'Heathcote Juniors',
    externalId: 'HW-104',
    cook: { email: 'nadia.khan@hartwell.example', displayName: 'Nadia Khan' },
    teamNames: ['Sue Whitlock', 'Grace Adeyemi'],
    incidentRate: 0.03,
  },
  {
    name: 'Larkhill High',
    externalId: 'HW-105',
    cook: { email: 'paul.nolan@hartwell.example', displayName: 'Paul Nolan' },
    teamNames: ['Rosa Almeida', 'Jackie Stone'],
    incidentRate: 0.1,
  },
  SILENT_KITCHEN,
];
