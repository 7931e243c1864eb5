import {
  type CoolingLimits,
  formatLimit,
  getCoolingLimits,
  TEMPLATE_CATEGORIES,
  type TemplateCategory,
  type TemplateContent,
  type TemplateStatus,
} from '@trivet/domain';
import { t } from 'i18next';
import { describeDuration } from '../checks/describeCoolingFailure';
import type { BadgeProps } from '../components/Badge';
import type { Option } from '../components/form/Option';
import { describeLimits } from '../i18n/formatters';

const STATUS_STYLES = {
  draft: { tone: 'warning', icon: 'pencil' },
  published: { tone: 'pass', icon: 'checkmark-circle' },
  retired: { tone: 'neutral', icon: 'archive' },
} as const;

export function getTemplateBadge(status: TemplateStatus): BadgeProps {
  return { ...STATUS_STYLES[status], label: t(`templates.statuses.${status}`) };
}

export function listCategoryOptions(): Option<TemplateCategory>[] {
  return TEMPLATE_CATEGORIES.map(value => ({
    value,
    label: t(`templates.categories.${value}`),
  }));
}

export function hasTwoStages(limits: CoolingLimits): boolean {
  return (
    limits.coolingStageC !== limits.coolingTargetC ||
    limits.coolingStageMins !== limits.coolingMaxMins
  );
}

function describeStage(limitC: number, durationMins: number): string {
  return t('templates.coolingStage', {
    limit: formatLimit(limitC),
    duration: describeDuration(durationMins),
  });
}

/** `firstStage` is undefined for a template with one stage. */
export function describeCoolingStages(content: TemplateContent) {
  const limits = getCoolingLimits(content);
  return {
    firstStage: hasTwoStages(limits)
      ? describeStage(limits.coolingStageC, limits.coolingStageMins)
      : undefined,
    finalStage: describeStage(limits.coolingTargetC, limits.coolingMaxMins),
  };
}

/** Returns what counts as a pass: "0 to 5 °C", "6 items" or "5 °C within 4 hours". */
export function summariseContent(content: TemplateContent): string {
  const { minC, maxC } = content;
  switch (content.type) {
    case 'temperature':
      return minC !== null && maxC !== null
        ? t('templates.range', {
            min: formatLimit(minC),
            max: formatLimit(maxC),
          })
        : describeLimits(content);
    case 'passfail':
      return t('checks.itemCount', { count: content.items.length });
    case 'cooling':
      return describeCoolingStages(content).finalStage;
  }
}
