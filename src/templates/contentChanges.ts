import { formatLimit, type TemplateContent } from '@trivet/domain';
import { t } from 'i18next';
import { describeCoolingStages } from './describeTemplate';

export type ContentChange = {
  kind: 'changed' | 'added' | 'removed';
  description: string;
};

const VALUE_FIELDS = [
  'name',
  'type',
  'category',
  'minC',
  'maxC',
  'firstStage',
  'finalStage',
] as const;
const LIST_FIELDS = ['items', 'correctiveOptions'] as const;
export type ListField = (typeof LIST_FIELDS)[number];

function describeLimit(limitC: number | null): string {
  return limitC === null
    ? t('templates.noLimit')
    : t('templates.temperature', { limit: formatLimit(limitC) });
}

function describeValues(content: TemplateContent) {
  const stages =
    content.type === 'cooling' ? describeCoolingStages(content) : undefined;
  return {
    name: content.name,
    type: t(`checks.types.${content.type}`),
    category: t(`templates.categories.${content.category}`),
    minC: describeLimit(content.minC),
    maxC: describeLimit(content.maxC),
    firstStage: stages?.firstStage ?? t('templates.noLimit'),
    finalStage: stages?.finalStage ?? t('templates.noLimit'),
  };
}

function listEntryChanges(
  field: ListField,
  before: string[],
  after: string[],
): ContentChange[] {
  const describeEntries = (kind: 'added' | 'removed', entries: string[]) =>
    entries.map(text => ({
      kind,
      description: t(`templates.changes.${field}.${kind}`, { text }),
    }));
  const changes: ContentChange[] = [
    ...describeEntries(
      'removed',
      before.filter(text => !after.includes(text)),
    ),
    ...describeEntries(
      'added',
      after.filter(text => !before.includes(text)),
    ),
  ];

  const previousOrder = before.filter(text => after.includes(text));
  const newOrder = after.filter(text => before.includes(text));
  if (previousOrder.some((text, index) => text !== newOrder[index])) {
    changes.push({
      kind: 'changed',
      description: t(`templates.changes.${field}.reordered`),
    });
  }
  return changes;
}

export function listContentChanges(
  before: TemplateContent,
  after: TemplateContent,
): ContentChange[] {
  const beforeValues = describeValues(before);
  const afterValues = describeValues(after);
  const valueChanges = VALUE_FIELDS.filter(
    field => beforeValues[field] !== afterValues[field],
  ).map<ContentChange>(field => ({
    kind: 'changed',
    description: t('templates.changes.changed', {
      label: t(`templates.fields.${field}`),
      before: beforeValues[field],
      after: afterValues[field],
    }),
  }));
  return [
    ...valueChanges,
    ...LIST_FIELDS.flatMap(field =>
      listEntryChanges(field, before[field], after[field]),
    ),
  ];
}
