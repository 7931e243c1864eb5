import type { Template } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCheckIcon } from '../../checks/checkIcons';
import { matchesSearch } from '../../components/form/matchesSearch';
import SearchField from '../../components/form/SearchField';
import ListSeparator from '../../components/layout/ListSeparator';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenList from '../../components/layout/ScreenList';
import MenuRow from '../../components/MenuRow';
import NoSearchResults from '../../components/states/NoSearchResults';
import { compareNames, joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectTemplates } from '../../sync/cache/cacheSelectors';
import { summariseContent } from '../../templates/describeTemplate';
import type { MainScreenProps } from '../../types/navigation';

const MAX_TEMPLATES_WITHOUT_SEARCH = 8;

/** The first step of an ad-hoc check: a published template, or a custom pass/fail. */
const AdhocChoiceScreen = ({
  navigation,
  route,
}: MainScreenProps<'AdhocChoice'>) => {
  const { t } = useTranslation();
  const { site } = route.params;
  const [searchText, setSearchText] = useState('');
  const templates = useAppSelector(selectTemplates)
    .filter(template => template.status === 'published')
    .sort((first, second) => compareNames(first.name, second.name));

  const openDetails = (template: Template | null) =>
    navigation.navigate('AdhocDetails', { site, template });

  return (
    <Screen>
      <ScreenHeader
        title={t('adhoc.title')}
        subtitle={site.name}
        onBack={navigation.goBack}
      >
        {templates.length > MAX_TEMPLATES_WITHOUT_SEARCH && (
          <SearchField
            label={t('adhoc.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </ScreenHeader>
      <ScreenList
        data={templates.filter(({ name }) => matchesSearch(searchText, name))}
        ListHeaderComponent={
          <>
            <MenuRow
              icon="add-circle-outline"
              title={t('adhoc.custom.title')}
              subtitle={t('adhoc.custom.subtitle')}
              onPress={() => openDetails(null)}
            />
            <ListSeparator />
          </>
        }
        ListEmptyComponent={
          searchText ? <NoSearchResults searchText={searchText} /> : null
        }
        renderItem={({ item: template }) => (
          <MenuRow
            icon={getCheckIcon(template)}
            title={template.name}
            subtitle={joinDetails(
              t(`checks.types.${template.type}`),
              summariseContent(template),
            )}
            onPress={() => openDetails(template)}
          />
        )}
      />
    </Screen>
  );
};

export default AdhocChoiceScreen;
