import type { Template } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import Chip from '../../components/Chip';
import FloatingButton from '../../components/FloatingButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenList from '../../components/layout/ScreenList';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import Notice from '../../components/Notice';
import EmptyState from '../../components/states/EmptyState';
import PendingState from '../../components/states/PendingState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { filterTemplates, NO_FILTERS } from '../templateFilters';
import type { useTemplates } from '../useTemplates';
import NoTemplates from './NoTemplates';
import TemplateFilterBar from './TemplateFilterBar';
import TemplateRow from './TemplateRow';

type Props = {
  query: ReturnType<typeof useTemplates>;
  selectedId: string | undefined;
  onOpen: (template: Template) => void;
  onCreate: () => void;
};

const TemplateList = ({ query, selectedId, onOpen, onCreate }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canManage = usePermission('manageTemplates');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { error, isLoading, refetch } = query;
  const refreshControl = useRefreshControl(async () => refetch());
  const templates = isLoading ? [] : query.templates;
  const hasTemplates = templates.length > 0;
  const canAdd = canManage && hasTemplates && !error;

  const renderEmptyList = () => {
    if (hasTemplates) {
      return (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('templates.noMatchesTitle')}
          message={t('templates.noMatchesMessage')}
          action={{
            label: t('templates.clearFilters'),
            onPress: () => setFilters(NO_FILTERS),
          }}
        />
      );
    }
    return isLoading || error ? (
      <PendingState
        error={error}
        offlineMessage={t('templates.needsConnection')}
        onRetry={refetch}
      />
    ) : (
      <NoTemplates title={t('templates.emptyTitle')} onCreate={onCreate} />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('templates.title')}
        subtitle={t('templates.subtitle')}
        onBack={navigation.goBack}
        trailing={
          canAdd && (
            <Chip
              icon="library-outline"
              label={t('templates.library.shortTitle')}
              accessibilityLabel={t('templates.library.title')}
              onPress={() => navigation.navigate('StarterLibrary')}
            />
          )
        }
      >
        {hasTemplates && (
          <TemplateFilterBar filters={filters} onChange={setFilters} />
        )}
        {hasTemplates && error && (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message={t('templates.cachedNotice')}
            onPress={refetch}
          />
        )}
      </ScreenHeader>
      <ScreenList
        data={filterTemplates(templates, filters)}
        hasFloatingButton={canAdd}
        refreshControl={refreshControl}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item }) => (
          <TemplateRow
            template={item}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item)}
          />
        )}
      />
      {canAdd && (
        <FloatingButton label={t('templates.create')} onPress={onCreate} />
      )}
    </Screen>
  );
};

export default TemplateList;
