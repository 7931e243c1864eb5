import { MAX_TEMPLATE_ITEMS } from '@trivet/domain';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormTextField from '../../components/form/FormTextField';
import IconButton from '../../components/IconButton';
import { colors, spacing } from '../../theme';
import type { AdhocControl } from '../adhocForm';

type Props = { control: AdhocControl };

const CustomCheckFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('adhoc.custom.name')}
        placeholder={t('adhoc.custom.namePlaceholder')}
      />
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`items.${index}.text`}
          label={t('adhoc.custom.item', { number: index + 1 })}
          placeholder={t('adhoc.custom.itemPlaceholder')}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="close"
                label={t('adhoc.custom.removeItem', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_TEMPLATE_ITEMS && (
        <Button
          variant="link"
          icon="add"
          label={t('adhoc.custom.addItem')}
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  removeButton: {
    marginRight: -spacing.md,
    backgroundColor: colors.transparent,
  },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});

export default CustomCheckFields;
