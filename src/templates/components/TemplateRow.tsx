import type { Template } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { getCheckIcon } from '../../checks/checkIcons';
import WorkCard from '../../components/WorkCard';
import { getTemplateBadge, summariseContent } from '../describeTemplate';

type Props = { template: Template; isSelected: boolean; onPress: () => void };

const TemplateRow = ({ template, isSelected, onPress }: Props) => {
  const { t } = useTranslation();
  const changesTag = {
    ...getTemplateBadge('draft'),
    label: t('templates.unpublishedChanges'),
  };

  return (
    <WorkCard
      icon={getCheckIcon(template)}
      title={template.name}
      subtitle={summariseContent(template)}
      badge={getTemplateBadge(template.status)}
      tags={
        template.status === 'published' && template.hasUnpublishedChanges
          ? [changesTag]
          : []
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default TemplateRow;
