import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/form/ChoiceChips';
import FormTextField from '../../components/form/FormTextField';
import Stack from '../../components/layout/Stack';
import type { AdhocControl } from '../adhocForm';

const ICONS = {
  adhocReason: 'help-circle-outline',
  location: 'location-outline',
} as const;

type Props = {
  control: AdhocControl;
  name: keyof typeof ICONS;
};

/** A text field with its common values as chips. */
const SuggestedTextField = ({ control, name }: Props) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const suggestions: readonly string[] = t(`adhoc.${name}.suggestions`, {
    returnObjects: true,
  });

  return (
    <Stack>
      <FormTextField
        control={control}
        name={name}
        label={t(`adhoc.${name}.label`)}
        placeholder={t('adhoc.typeOrChoose')}
        icon={ICONS[name]}
      />
      <ChoiceChips
        options={suggestions.map(value => ({ value, label: value }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
};

export default SuggestedTextField;
