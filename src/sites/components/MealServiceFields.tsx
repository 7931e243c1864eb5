import { MAX_TIMES_PER_DAY } from '@trivet/domain';
import {
  Controller,
  useFieldArray,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import DateTimeField from '../../components/form/DateTimeField';
import FieldError from '../../components/form/FieldError';
import FormTextField from '../../components/form/FormTextField';
import IconButton from '../../components/IconButton';
import Stack from '../../components/layout/Stack';
import { describeFieldError } from '../../i18n/errorMessages';
import { colors, commonStyles } from '../../theme';
import type { SiteFormControl } from '../useSiteForm';

const SUGGESTED_SERVICES = [
  { key: 'breakfast', time: '08:00' },
  { key: 'lunch', time: '12:00' },
  { key: 'afterSchool', time: '15:45' },
] as const;
const UNNAMED_SERVICE = { name: '', time: '12:00' };

type Props = { control: SiteFormControl };

const MealServiceFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'mealServices',
  });
  const mealServices = useWatch({ control, name: 'mealServices' }) ?? [];
  const { errors } = useFormState({ control });
  const suggestions = SUGGESTED_SERVICES.map(({ key, time }) => ({
    name: t(`sites.services.suggestions.${key}`),
    time,
  })).filter(({ name }) => mealServices.every(other => other.name !== name));

  return (
    <Stack gap="md">
      <AppText variant="detail" color={colors.secondaryText}>
        {t('sites.services.explanation')}
      </AppText>
      {fields.map(({ id, time }, index) => (
        <Card key={id}>
          <FormTextField
            control={control}
            name={`mealServices.${index}.name`}
            label={t('sites.services.name')}
            placeholder={t('sites.services.namePlaceholder')}
            icon="restaurant-outline"
          />
          <View style={[commonStyles.row, styles.timeRow]}>
            <View style={commonStyles.fill}>
              <Controller
                control={control}
                name={`mealServices.${index}.time`}
                render={({ field }) => (
                  <DateTimeField
                    mode="time"
                    label={t('sites.services.time')}
                    value={field.value ?? time}
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
            <IconButton
              icon="trash-outline"
              label={t('sites.services.remove', {
                name: mealServices[index]?.name || t('sites.services.name'),
              })}
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      <FieldError message={describeFieldError(errors.mealServices?.message)} />
      {fields.length < MAX_TIMES_PER_DAY && (
        <View style={commonStyles.wrappingRow}>
          {[...suggestions, UNNAMED_SERVICE].map(service => {
            const name = service.name || t('sites.services.other');
            return (
              <Chip
                key={name}
                icon="add"
                label={name}
                accessibilityLabel={t('sites.services.add', { name })}
                onPress={() => append(service, { shouldFocus: !service.name })}
              />
            );
          })}
        </View>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  timeRow: { alignItems: 'flex-end' },
});

export default MealServiceFields;
