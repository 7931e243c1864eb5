import {
  findStarterTemplate,
  getStarterContent,
  type KitchenProfile,
  type ProposedSchedule,
  proposeSchedules,
  removeDuplicates,
  type Schedule,
  STARTER_KEYS,
  type StarterKey,
  type Template,
  type TemplateContent,
} from '@trivet/domain';
import { t } from 'i18next';

/** Selected at first, in the order of a kitchen's day. */
export const RECOMMENDED_KEYS: StarterKey[] = [
  'opening',
  'fridge',
  'freezer',
  'cooking',
  'hotHolding',
  'closing',
];

export type Proposal = {
  key: StarterKey;
  content: TemplateContent;
  /** Empty when `unavailableReason` is set. */
  schedules: ProposedSchedule[];
  unavailableReason?: string;
};

function buildProposal(
  key: StarterKey,
  profile: KitchenProfile,
  templates: Template[],
  siteSchedules: Schedule[],
): Proposal {
  const template = findStarterTemplate(templates, key);
  const content = template ?? getStarterContent(key);
  const schedules = proposeSchedules(
    key,
    profile,
    siteSchedules.filter(({ templateId }) => templateId === template?.id),
  );
  if (template && (template.status !== 'published' || schedules.length === 0)) {
    const unavailableReason = t(
      `schedules.setup.unavailable.${template.status}`,
    );
    return { key, content, schedules: [], unavailableReason };
  }
  return { key, content, schedules };
}

/** Returns a proposal for each starter that applies to `profile`, the recommended ones first. */
export function listProposals(
  profile: KitchenProfile,
  templates: Template[],
  siteSchedules: Schedule[],
): Proposal[] {
  return removeDuplicates([...RECOMMENDED_KEYS, ...STARTER_KEYS])
    .filter(key => proposeSchedules(key, profile, []).length > 0)
    .map(key => buildProposal(key, profile, templates, siteSchedules));
}
