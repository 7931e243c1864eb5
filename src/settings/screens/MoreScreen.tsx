import { hasPermission } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../auth/useCurrentUser';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Stack from '../../components/layout/Stack';
import MenuRow from '../../components/MenuRow';
import SectionTitle from '../../components/SectionTitle';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppSelector } from '../../store/hooks';
import IdentityCard from '../components/IdentityCard';
import { MENU_SECTIONS } from '../menuSections';

const MoreScreen = () => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const user = useCurrentUser();
  const organisationName = useAppSelector(
    state => state.cache.metadata?.organisation.name,
  );

  const sections = MENU_SECTIONS.map(({ name, items }) => ({
    name,
    items: items.filter(item => hasPermission(user, item.permission)),
  })).filter(section => section.items.length > 0);

  return (
    <Screen>
      <ScreenHeader title={t('more.title')} subtitle={organisationName} />
      <ScreenScrollView>
        <IdentityCard />
        {sections.map(section => (
          <Stack key={section.name}>
            <SectionTitle title={t(`more.sections.${section.name}`)} />
            {section.items.map(({ screen, icon }) => (
              <MenuRow
                key={screen}
                icon={icon}
                title={t(`more.${screen}.title`)}
                subtitle={t(`more.${screen}.subtitle`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Stack>
        ))}
      </ScreenScrollView>
    </Screen>
  );
};

export default MoreScreen;
