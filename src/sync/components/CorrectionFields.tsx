import type { FieldErrors, TemperatureLimits } from '@trivet/domain';
import {
  type Control,
  Controller,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FormTemperatureField from '../../components/form/FormTemperatureField';
import FormTextField from '../../components/form/FormTextField';
import { describeFieldError } from '../../i18n/errorMessages';
import PhotoChip from '../../recording/details/PhotoChip';
import { parseTemperature } from '../../recording/readingValues';
import { commonStyles } from '../../theme';
import {
  type Correction,
  type CorrectionValues,
  isFailingValue,
} from '../correction/correctionForm';

/** `path` is the field's path in an upload. */
const FIELDS = [
  { name: 'valueC', path: 'valueC', type: 'temperature' },
  { name: 'skipReason', path: 'skipReason', type: 'text' },
  { name: 'probe', path: 'probe', type: 'text' },
  { name: 'dishOrSupplier', path: 'dishOrSupplier', type: 'text' },
  { name: 'note', path: 'note', type: 'multiline' },
  { name: 'action', path: 'correctiveAction.action', type: 'multiline' },
  { name: 'responsible', path: 'correctiveAction.responsible', type: 'text' },
  {
    name: 'recheckValueC',
    path: 'correctiveAction.recheckValueC',
    type: 'temperature',
  },
] as const;

type Props = {
  control: Control<CorrectionValues, unknown, Correction>;
  /** The server's errors. */
  fieldErrors: FieldErrors;
  limits: TemperatureLimits | null;
};

/** Shows only the fields that are at fault, so that a valid reading cannot be changed. */
const CorrectionFields = ({ control, fieldErrors, limits }: Props) => {
  const { t } = useTranslation();
  const { errors, dirtyFields } = useFormState({ control });
  const valueText = useWatch({ control, name: 'valueC' }) ?? '';
  const needsAction =
    'correctiveAction' in fieldErrors ||
    ('valueC' in fieldErrors &&
      isFailingValue(parseTemperature(valueText).valueC, limits));

  const visibleFields = FIELDS.filter(
    ({ name, path }) =>
      path in fieldErrors ||
      name in errors ||
      name in dirtyFields ||
      (name === 'note' && 'byteCount' in fieldErrors) ||
      (needsAction && (name === 'action' || name === 'responsible')),
  );

  return (
    <>
      {visibleFields.map(({ name, path, type }) => {
        const props = {
          control,
          name,
          label: t(`sync.correction.fields.${name}`),
          hint:
            name in errors ? undefined : describeFieldError(fieldErrors[path]),
        };
        return type === 'temperature' ? (
          <FormTemperatureField key={name} {...props} />
        ) : (
          <FormTextField
            key={name}
            {...props}
            multiline={type === 'multiline'}
          />
        );
      })}
      {'photoBase64' in fieldErrors && (
        <Controller
          control={control}
          name="photoName"
          render={({ field }) => (
            <View style={commonStyles.wrappingRow}>
              <PhotoChip photoName={field.value} onChange={field.onChange} />
            </View>
          )}
        />
      )}
    </>
  );
};

export default CorrectionFields;
