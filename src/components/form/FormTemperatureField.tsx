import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinLabels } from '../../i18n/formatters';
import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import FormTextField from './FormTextField';

const LEADING_MINUS = /^[-−]/;

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  placeholder?: string;
};

/** Holds text for `temperatureTextSchema`. It has a sign button, because decimal keyboards have no minus key. */
const FormTemperatureField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) => {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value;

  const toggleSign = () =>
    field.onChange(LEADING_MINUS.test(text) ? text.slice(1) : `−${text}`);

  return (
    <FormTextField
      {...props}
      inputMode="decimal"
      trailing={
        <>
          <AppText color={colors.secondaryText}>°C</AppText>
          <Touchable
            aria-label={joinLabels(t('common.changeSign'), props.label)}
            onPress={toggleSign}
            style={styles.signButton}
          >
            <AppText variant="bodyStrong">+/−</AppText>
          </Touchable>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  signButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 1 - spacing.lg,
    borderRadius: radii.control - 2,
    backgroundColor: colors.control,
  },
});

export default FormTemperatureField;
