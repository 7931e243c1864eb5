import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Template, TemplateVersion } from '@trivet/domain';
import {
  useListTemplatesQuery,
  useListTemplateVersionsQuery,
} from '../api/templatesApi';
import { compareNames } from '../i18n/formatters';
import { useAppSelector } from '../store/hooks';
import {
  selectTemplates,
  selectTemplateVersions,
} from '../sync/cache/cacheSelectors';

function compareTemplates(first: Template, second: Template): number {
  return (
    Number(first.status === 'retired') - Number(second.status === 'retired') ||
    compareNames(first.name, second.name)
  );
}

/** The organisation's templates by name, retired ones last. */
export function useTemplates() {
  const { data, error, isLoading, refetch } = useListTemplatesQuery();
  const cachedTemplates = useAppSelector(selectTemplates);

  return {
    templates: [...(data ?? cachedTemplates)].sort(compareTemplates),
    /** The cache holds published content only, so editing from it would overwrite a draft. */
    isFromCache: data === undefined,
    error,
    isLoading,
    refetch,
  };
}

/** Newest first. */
export function useTemplateVersions(
  template: Template | undefined,
): TemplateVersion[] {
  const { currentData } = useListTemplateVersionsQuery(
    template?.version
      ? { id: template.id, version: template.version }
      : skipToken,
  );
  const cachedVersions = useAppSelector(selectTemplateVersions);

  return (
    currentData ??
    cachedVersions
      .filter(({ templateId }) => templateId === template?.id)
      .sort((first, second) => second.version - first.version)
  );
}
