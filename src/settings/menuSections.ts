import type { Permission } from '@trivet/domain';
import type { IconName } from '../components/Icon';
import type { more } from '../i18n/en';
import type { MainStackParamList } from '../types/navigation';

type MenuSection = {
  name: keyof typeof more.sections;
  items: {
    /** Also the key of the item's title and subtitle. */
    screen: keyof MainStackParamList & keyof typeof more;
    icon: IconName;
    permission: Permission;
  }[];
};

export const MENU_SECTIONS: MenuSection[] = [
  {
    name: 'kitchen',
    items: [
      {
        screen: 'Reports',
        icon: 'document-text-outline',
        permission: 'manageReports',
      },
      {
        screen: 'Schedules',
        icon: 'calendar-outline',
        permission: 'manageSchedules',
      },
      {
        screen: 'ClosedDays',
        icon: 'moon-outline',
        permission: 'manageClosures',
      },
      {
        screen: 'KitchenTeam',
        icon: 'people-outline',
        permission: 'manageTeam',
      },
      {
        screen: 'ServiceTimes',
        icon: 'restaurant-outline',
        permission: 'manageMealServices',
      },
    ],
  },
  {
    name: 'organisation',
    items: [
      {
        screen: 'Templates',
        icon: 'clipboard-outline',
        permission: 'viewTemplates',
      },
      {
        screen: 'UsersAndSites',
        icon: 'people-circle-outline',
        permission: 'manageUsers',
      },
      {
        screen: 'Organisation',
        icon: 'business-outline',
        permission: 'manageOrganisation',
      },
    ],
  },
  {
    name: 'device',
    items: [
      {
        screen: 'Settings',
        icon: 'settings-outline',
        permission: 'recordChecks',
      },
    ],
  },
];
