import type { Template, TemplateContent } from '@trivet/domain';
import { useState } from 'react';
import { toApiFailure } from '../../api/apiFailure';
import {
  useCreateTemplateMutation,
  useLazyGetTemplateQuery,
  usePublishTemplateMutation,
  useUpdateTemplateMutation,
} from '../../api/templatesApi';

export type SaveRequest = { content: TemplateContent; shouldPublish: boolean };

/** The server refused `request`, because another admin changed `baseTemplate` into `latestTemplate`. */
export type EditConflict = {
  request: SaveRequest;
  baseTemplate: Template;
  latestTemplate: Template;
};

type Callbacks = {
  onSaved: (template: Template, request: SaveRequest) => void;
  onFailure: (error: unknown) => void;
};

/** Saves against the revision that the user has seen, so that no concurrent edit is overwritten unasked. */
export function useSaveTemplate(
  initialTemplate: Template | undefined,
  { onSaved, onFailure }: Callbacks,
) {
  const [createTemplate] = useCreateTemplateMutation();
  const [updateTemplate] = useUpdateTemplateMutation();
  const [publishTemplate] = usePublishTemplateMutation();
  const [getTemplate] = useLazyGetTemplateQuery();
  const [storedTemplate, setStoredTemplate] = useState(initialTemplate);
  const [conflict, setConflict] = useState<EditConflict>();
  const [pendingRequest, setPendingRequest] = useState<SaveRequest>();

  const sendRequest = async (
    { content, shouldPublish }: SaveRequest,
    baseTemplate?: Template,
  ) => {
    const draft = await (
      baseTemplate
        ? updateTemplate({
            ...content,
            id: baseTemplate.id,
            revision: baseTemplate.revision,
          })
        : createTemplate(content)
    ).unwrap();
    // If publishing fails, the retry edits this draft instead of creating another.
    setStoredTemplate(draft);
    return shouldPublish ? publishTemplate(draft).unwrap() : draft;
  };

  const saveTemplate = async (
    request: SaveRequest,
    baseTemplate = storedTemplate,
  ) => {
    setConflict(undefined);
    setPendingRequest(request);
    try {
      onSaved(await sendRequest(request, baseTemplate), request);
    } catch (error) {
      if (baseTemplate && toApiFailure(error).code === 'edit_conflict') {
        await getTemplate(baseTemplate.id)
          .unwrap()
          .then(
            latestTemplate =>
              setConflict({ request, baseTemplate, latestTemplate }),
            onFailure,
          );
      } else {
        onFailure(error);
      }
    } finally {
      setPendingRequest(undefined);
    }
  };

  return {
    storedTemplate,
    setStoredTemplate,
    pendingRequest,
    conflict,
    closeConflict: () => setConflict(undefined),
    saveTemplate,
  };
}
