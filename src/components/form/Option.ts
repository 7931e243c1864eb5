import type { IconName } from '../Icon';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
};
