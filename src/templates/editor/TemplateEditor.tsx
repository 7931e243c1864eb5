import type { Template, TemplateContent } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useRevalidation } from '../../components/form/useRevalidation';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import ActionBar from '../../components/layout/ActionBar';
import FormScrollView from '../../components/layout/FormScrollView';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useUnsavedChanges } from '../../navigation/useUnsavedChanges';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import PublishSheet from '../components/PublishSheet';
import ConflictSheet from './ConflictSheet';
import TemplateFields from './TemplateFields';
import { templateFormSchema, toFormValues } from './templateForm';
import { useSaveTemplate } from './useSaveTemplate';

type Props = {
  /** Omitted for a new template. */
  template?: Template;
  onSaved: (template: Template) => void;
  onDirtyChange?: (isDirty: boolean) => void;
  onBack: () => void;
};

const TemplateEditor = ({
  template,
  onSaved,
  onDirtyChange,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const form = useSchemaForm(templateFormSchema, toFormValues(template));
  useRevalidation(form);
  const { finishEditing } = useUnsavedChanges(
    form.formState.isDirty,
    onDirtyChange,
  );
  const [reviewedContent, setReviewedContent] = useState<TemplateContent>();

  const {
    storedTemplate,
    setStoredTemplate,
    pendingRequest,
    conflict,
    closeConflict,
    saveTemplate,
  } = useSaveTemplate(template, {
    onSaved(saved, { shouldPublish }) {
      showSuccessMessage(
        shouldPublish
          ? t('templates.publish.done', { name: saved.name })
          : t('templates.editor.draftSaved'),
      );
      finishEditing(() => onSaved(saved));
    },
    onFailure: error => showSubmitFailure(error, form),
  });

  const loadTemplate = (latestTemplate: Template) => {
    closeConflict();
    setStoredTemplate(latestTemplate);
    form.reset(toFormValues(latestTemplate));
  };

  return (
    <Screen>
      <ScreenHeader
        title={t(template ? 'templates.editor.editTitle' : 'templates.create')}
        subtitle={template?.name}
        onBack={onBack}
      />
      <FormScrollView submitCount={form.formState.submitCount}>
        <ConnectionNotice />
        <TemplateFields control={form.control} />
      </FormScrollView>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('templates.editor.saveDraft')}
          isLoading={pendingRequest?.shouldPublish === false}
          isDisabled={pendingRequest?.shouldPublish === true}
          onPress={form.handleSubmit(content =>
            saveTemplate({ content, shouldPublish: false }),
          )}
        />
        <Button
          label={t('templates.publish.action')}
          isLoading={pendingRequest?.shouldPublish === true}
          isDisabled={pendingRequest?.shouldPublish === false}
          onPress={form.handleSubmit(content => setReviewedContent(content))}
        />
      </ActionBar>
      {reviewedContent && (
        <PublishSheet
          template={storedTemplate}
          content={reviewedContent}
          onConfirm={() =>
            saveTemplate({ content: reviewedContent, shouldPublish: true })
          }
          onClose={() => setReviewedContent(undefined)}
        />
      )}
      {conflict && (
        <ConflictSheet
          conflict={conflict}
          onLoadLatest={() => loadTemplate(conflict.latestTemplate)}
          onOverwrite={() =>
            saveTemplate(conflict.request, conflict.latestTemplate)
          }
          onClose={closeConflict}
        />
      )}
    </Screen>
  );
};

export default TemplateEditor;
