import { t } from 'i18next';
import type { Confirmation } from './ConfirmationSheet';

export function getDiscardConfirmation(): Confirmation {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}
