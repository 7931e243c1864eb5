import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

type Props = { searchText: string };

const NoSearchResults = ({ searchText }: Props) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage', { searchText: searchText.trim() })}
    />
  );
};

export default NoSearchResults;
