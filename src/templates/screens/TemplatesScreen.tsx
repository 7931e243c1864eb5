import type { Template } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import SplitView from '../../components/layout/SplitView';
import EmptyState from '../../components/states/EmptyState';
import { useDetailPane } from '../../navigation/useDetailPane';
import TemplateDetail from '../components/TemplateDetail';
import TemplateList from '../components/TemplateList';
import TemplateEditor from '../editor/TemplateEditor';
import { useTemplates } from '../useTemplates';

type Selection =
  | { mode: 'create'; template?: undefined }
  | { mode: 'view' | 'edit'; template: Template };

const TemplatesScreen = () => {
  const { t } = useTranslation();
  const query = useTemplates();
  const pane = useDetailPane<Selection>();

  const openTemplate = (template: Template) =>
    pane.requestSelection({ mode: 'view', template });

  const openNewTemplate = () => {
    if (pane.selection?.mode !== 'create') {
      pane.requestSelection({ mode: 'create' });
    }
  };

  /** Just after a save, the selection is newer than the list. */
  const getNewestRevision = (template: Template) =>
    query.templates.find(
      ({ id, revision }) => id === template.id && revision >= template.revision,
    ) ?? template;

  const renderDetail = ({ mode, template }: Selection) =>
    mode === 'view' ? (
      <TemplateDetail
        key={template.id}
        template={getNewestRevision(template)}
        isFromCache={query.isFromCache}
        onEdit={() =>
          pane.replaceSelection({
            mode: 'edit',
            template: getNewestRevision(template),
          })
        }
        onBack={pane.onBack}
      />
    ) : (
      <TemplateEditor
        key={template?.id}
        template={template}
        onDirtyChange={pane.setIsDirty}
        onSaved={saved =>
          pane.replaceSelection({ mode: 'view', template: saved })
        }
        onBack={() =>
          template ? openTemplate(template) : pane.requestSelection(null)
        }
      />
    );

  return (
    <SplitView
      list={
        <TemplateList
          query={query}
          selectedId={pane.selection?.template?.id}
          onOpen={openTemplate}
          onCreate={openNewTemplate}
        />
      }
      detail={pane.selection && renderDetail(pane.selection)}
      placeholder={
        query.templates.length > 0 && (
          <EmptyState
            icon="clipboard-outline"
            title={t('templates.chooseTitle')}
            message={t('templates.chooseMessage')}
          />
        )
      }
    />
  );
};

export default TemplatesScreen;
