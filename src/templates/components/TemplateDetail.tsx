import type { Template } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePublishTemplateMutation,
  useRetireTemplateMutation,
} from '../../api/templatesApi';
import { usePermission } from '../../auth/useCurrentUser';
import { getCheckIcon } from '../../checks/checkIcons';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import RequestRow from '../../components/RequestRow';
import { describeFailure } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/formatters';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { selectCurrentSite } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { selectIsOffline } from '../../sync/syncSlice';
import { getTemplateBadge } from '../describeTemplate';
import ContentCards from './ContentCards';
import PublishSheet from './PublishSheet';
import StatusNotice from './StatusNotice';
import VersionHistory from './VersionHistory';

type Props = {
  template: Template;
  isFromCache: boolean;
  onEdit: () => void;
  onBack?: () => void;
};

const TemplateDetail = ({ template, isFromCache, onEdit, onBack }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canManage = usePermission('manageTemplates');
  const site = useAppSelector(selectCurrentSite);
  const isLocked = useAppSelector(selectIsOffline) || isFromCache;
  const [publishTemplate, { isLoading: isPublishing }] =
    usePublishTemplateMutation();
  const [retireTemplate] = useRetireTemplateMutation();
  const [isReviewing, setIsReviewing] = useState(false);
  const { id, name, status, version } = template;
  const isRetired = status === 'retired';
  const canPublish = isRetired || template.hasUnpublishedChanges;

  const publishDraft = async () => {
    try {
      await publishTemplate(template).unwrap();
      showSuccessMessage(t('templates.publish.done', { name }));
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  return (
    <Screen>
      <ScreenHeader
        title={name}
        subtitle={joinDetails(
          t(`templates.categories.${template.category}`),
          version > 0 && t('templates.version', { version }),
        )}
        icon={getCheckIcon(template)}
        subtitleBadge={<Badge {...getTemplateBadge(status)} />}
        onBack={onBack}
      />
      <ScreenScrollView>
        {canManage ? (
          <ConnectionNotice />
        ) : (
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            message={t('templates.detail.readOnly')}
          />
        )}
        <StatusNotice template={template} />
        <ContentCards content={template} />
        {site && status === 'published' && !isLocked && (
          <MenuRow
            icon="calendar-outline"
            title={t('templates.detail.schedule')}
            subtitle={site.name}
            onPress={() =>
              navigation.navigate('NewSchedule', { site, templateId: id })
            }
          />
        )}
        <VersionHistory template={template} />
        {canManage && !isRetired && !isLocked && (
          <RequestRow
            icon="archive-outline"
            title={t('templates.retire.action')}
            subtitle={t('templates.retire.hint')}
            confirmation={{
              title: t('templates.retire.title', { name }),
              message: t('templates.retire.message'),
              confirmLabel: t('templates.retire.confirm'),
            }}
            successMessage={t('templates.retire.done', { name })}
            sendRequest={() => retireTemplate(id).unwrap()}
          />
        )}
      </ScreenScrollView>
      {canManage && (
        <ActionBar>
          <Button
            label={t('templates.detail.edit')}
            icon="create-outline"
            variant={canPublish ? 'secondary' : 'primary'}
            isDisabled={isLocked}
            onPress={onEdit}
          />
          {canPublish && (
            <Button
              label={t(
                isRetired
                  ? 'templates.detail.reinstate'
                  : 'templates.publish.action',
              )}
              isDisabled={isLocked}
              isLoading={isPublishing}
              onPress={() => setIsReviewing(true)}
            />
          )}
        </ActionBar>
      )}
      {isReviewing && (
        <PublishSheet
          template={template}
          content={template}
          onConfirm={publishDraft}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
};

export default TemplateDetail;
