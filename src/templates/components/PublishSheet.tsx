import {
  getLimitWarning,
  isSameContent,
  type Template,
  type TemplateContent,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCheckIcon } from '../../checks/checkIcons';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import TitleBlock from '../../components/TitleBlock';
import { commonStyles } from '../../theme';
import { listContentChanges } from '../contentChanges';
import { summariseContent } from '../describeTemplate';
import { useTemplateVersions } from '../useTemplates';
import ChangeList from './ChangeList';

type Props = {
  /** Undefined until a new template's first save. */
  template: Template | undefined;
  content: TemplateContent;
  onConfirm: () => void;
  onClose: () => void;
};

/** Describes what publishing `content` changes and when it takes effect. */
const PublishSheet = ({ template, content, onConfirm, onClose }: Props) => {
  const { t } = useTranslation();
  const version = template?.version ?? 0;
  const published = useTemplateVersions(template).find(
    entry => entry.version === version,
  );
  const isNewVersion = !published || !isSameContent(published, content);
  const isRetired = template?.status === 'retired';
  const limitWarning = getLimitWarning(content);

  const confirmPublication = () => {
    onClose();
    onConfirm();
  };

  return (
    <Sheet
      title={t('templates.publish.title', {
        version: isNewVersion ? version + 1 : version,
      })}
      onClose={onClose}
    >
      <SheetScrollView>
        <View style={commonStyles.row}>
          <IconTile icon={getCheckIcon(content)} />
          <TitleBlock
            title={content.name}
            subtitle={summariseContent(content)}
          />
        </View>
        {limitWarning && (
          <Notice
            tone="warning"
            icon="warning-outline"
            message={t(`templates.publish.limitWarnings.${limitWarning}`)}
          />
        )}
        {published && isNewVersion && (
          <Card title={t('templates.publish.changes')}>
            <ChangeList changes={listContentChanges(published, content)} />
          </Card>
        )}
        {isNewVersion ? (
          <Notice
            tone="info"
            icon="calendar-outline"
            message={t(
              version === 0
                ? 'templates.publish.firstEffect'
                : 'templates.publish.laterEffect',
            )}
          />
        ) : (
          <Notice
            tone="neutral"
            icon="information-circle-outline"
            message={t('templates.publish.noChanges', { version })}
          />
        )}
        {isRetired && version > 0 && (
          <Notice
            tone="info"
            icon="play-outline"
            message={t('templates.publish.reinstateEffect')}
          />
        )}
      </SheetScrollView>
      <Button
        label={t('templates.publish.confirm')}
        onPress={confirmPublication}
      />
    </Sheet>
  );
};

export default PublishSheet;
