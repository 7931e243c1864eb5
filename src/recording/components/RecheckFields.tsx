import { evaluateTemperature, type TemperatureLimits } from '@trivet/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceChips from '../../components/form/ChoiceChips';
import Field from '../../components/form/Field';
import FormTemperatureField from '../../components/form/FormTemperatureField';
import SwitchRow from '../../components/form/SwitchRow';
import Stack from '../../components/layout/Stack';
import { commonStyles } from '../../theme';
import { parseTemperature } from '../readingValues';
import type { CorrectiveActionForm } from '../useCorrectiveActionForm';
import LimitBadge from './LimitBadge';

type Props = {
  control: CorrectiveActionForm['form']['control'];
  limits: TemperatureLimits;
};

const RecheckFields = ({ control, limits }: Props) => {
  const { t } = useTranslation();
  const { field: recheck, fieldState } = useController({
    control,
    name: 'recheck',
  });
  const { field: shouldRecheckAgain } = useController({
    control,
    name: 'shouldRecheckAgain',
  });
  const { valueC } = parseTemperature(
    useWatch({ control, name: 'recheckValueText' }),
  );

  return (
    <>
      <Field
        label={t('correctiveAction.recheckLabel')}
        error={fieldState.error && t('correctiveAction.recheckRequired')}
      >
        <ChoiceChips
          options={[
            { value: 'now', label: t('correctiveAction.recheck.now') },
            {
              value: 'later',
              label: t('correctiveAction.recheck.later'),
              icon: 'alarm-outline',
            },
            { value: 'none', label: t('correctiveAction.recheck.none') },
          ]}
          value={recheck.value}
          onChange={recheck.onChange}
        />
      </Field>
      {recheck.value === 'now' && (
        <Stack>
          <FormTemperatureField
            control={control}
            name="recheckValueText"
            label={t('correctiveAction.recheckValue')}
          />
          <View style={commonStyles.wrappingRow}>
            <LimitBadge valueC={valueC} limits={limits} />
          </View>
          {valueC !== null &&
            evaluateTemperature(valueC, limits) === 'fail' && (
              <SwitchRow
                label={t('correctiveAction.recheckAgain')}
                description={t('correctiveAction.stillFailing')}
                value={shouldRecheckAgain.value}
                onChange={shouldRecheckAgain.onChange}
              />
            )}
        </Stack>
      )}
    </>
  );
};

export default RecheckFields;
