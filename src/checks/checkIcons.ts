import type { TemplateCategory, TemplateContent } from '@trivet/domain';
import type { IconName } from '../components/Icon';

const CATEGORY_ICONS: Record<TemplateCategory, IconName> = {
  fridge: 'thermometer-outline',
  freezer: 'snow-outline',
  hot_holding: 'flame-outline',
  delivery: 'cube-outline',
  cleaning: 'sparkles-outline',
  appliance: 'flash-outline',
  cooking: 'restaurant-outline',
  other: 'checkbox-outline',
};

export function getCheckIcon(
  template: Pick<TemplateContent, 'type' | 'category'> | null,
): IconName {
  if (template?.type === 'cooling') {
    return 'timer-outline';
  }
  if (template?.type === 'temperature' && template.category === 'other') {
    return 'thermometer-outline';
  }
  return CATEGORY_ICONS[template?.category ?? 'other'];
}
