import { createSelector } from '@reduxjs/toolkit';
import {
  compareInstants,
  removeDuplicates,
  type TemplateCategory,
  type TemplateContent,
} from '@trivet/domain';
import type { RootState } from '../../store/types';
import { selectRecords } from '../../sync/localDataSelectors';

const MAX_RECENT_LABELS = 6;

/** The optional parts of a record. */
export type RecordDetails = {
  dishOrSupplier: string | null;
  probe: string | null;
  note: string | null;
  photoName: string | null;
};

export const EMPTY_DETAILS: RecordDetails = {
  dishOrSupplier: null,
  probe: null,
  note: null,
  photoName: null,
};

export const FIELD_BY_TEXT_KIND = {
  dish: 'dishOrSupplier',
  supplier: 'dishOrSupplier',
  probe: 'probe',
  note: 'note',
} as const;
export type TextKind = keyof typeof FIELD_BY_TEXT_KIND;

const TEXT_KINDS_BY_CATEGORY: Partial<Record<TemplateCategory, TextKind[]>> = {
  cooking: ['dish'],
  hot_holding: ['dish'],
  delivery: ['supplier'],
};

/** Lists the texts that a record of `template` can hold. `template` is null for a custom check. */
export function listTextKinds(
  template: Pick<TemplateContent, 'type' | 'category'> | null,
): TextKind[] {
  if (template === null) {
    return ['note'];
  }
  const categoryKinds = TEXT_KINDS_BY_CATEGORY[template.category] ?? [];
  switch (template.type) {
    case 'cooling':
      return ['dish', 'probe', 'note'];
    case 'temperature':
      return [...categoryKinds, 'probe', 'note'];
    case 'passfail':
      return [...categoryKinds, 'note'];
  }
}

/** The site's dishes, suppliers or probe labels, most recently used first. */
export const selectRecentLabels = createSelector(
  [
    selectRecords,
    (state: RootState) => state.cache.templates,
    (_state: RootState, siteId: string) => siteId,
    (_state: RootState, _siteId: string, kind: TextKind) => kind,
  ],
  (records, templates, siteId, kind) => {
    const templateIds = new Set<string | null>(
      Object.values(templates)
        .filter(template => listTextKinds(template).includes(kind))
        .map(template => template.id),
    );
    const labels = records
      .filter(
        record =>
          record.siteId === siteId && templateIds.has(record.templateId),
      )
      .sort((first, second) =>
        compareInstants(second.deviceTime, first.deviceTime),
      )
      .flatMap(record => record[FIELD_BY_TEXT_KIND[kind]] ?? []);
    return removeDuplicates(labels).slice(0, MAX_RECENT_LABELS);
  },
);
