import type {
  Template,
  TemplateCategory,
  TemplateStatus,
} from '@trivet/domain';
import { matchesSearch } from '../components/form/matchesSearch';

export type TemplateFilters = {
  searchText: string;
  category: TemplateCategory | null;
  status: TemplateStatus | null;
};

export const NO_FILTERS: TemplateFilters = {
  searchText: '',
  category: null,
  status: null,
};

/** A published template with unpublished changes also counts as a draft. */
function hasStatus(template: Template, status: TemplateStatus): boolean {
  const hasDraft =
    template.status === 'published' && template.hasUnpublishedChanges;
  return template.status === status || (status === 'draft' && hasDraft);
}

export function filterTemplates(
  templates: Template[],
  { searchText, category, status }: TemplateFilters,
): Template[] {
  return templates.filter(
    template =>
      matchesSearch(searchText, template.name) &&
      (category === null || template.category === category) &&
      (status === null || hasStatus(template, status)),
  );
}
