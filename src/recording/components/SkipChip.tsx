import { nameSchema, type TemplateContent } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import TextEntrySheet from '../../components/sheets/TextEntrySheet';

type Props = {
  template: Pick<TemplateContent, 'category'> | null;
  /** Resolves true once the record is stored. */
  onSkip: (skipReason: string) => Promise<boolean>;
};

const SkipChip = ({ template, onSkip }: Props) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const submitReason = async (skipReason: string) => {
    if (!(await onSkip(skipReason))) {
      // A rejection keeps the sheet and its text open.
      throw new Error('onSkip did not store the record');
    }
  };

  return (
    <>
      <Chip
        icon="remove-circle-outline"
        label={t('recording.skip.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextEntrySheet
          title={t('recording.skip.question')}
          label={t('recording.skip.otherReason')}
          hint={t('recording.skip.hint')}
          schema={nameSchema}
          suggestions={[
            t(`recording.skip.reasons.${template?.category ?? 'other'}`),
            t('recording.skip.kitchenClosed'),
          ]}
          submitLabel={t('recording.skip.save')}
          onSubmit={submitReason}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SkipChip;
