import {
  type CoolingReading,
  countWholeMinutes,
  formatTemperature,
  getLocalTime,
  isBackdated,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { joinDetails } from '../../i18n/formatters';
import { colors, commonStyles } from '../../theme';
import { formatShortDuration } from '../coolingTimes';

type Props = { readings: CoolingReading[]; timezone: string };

const ReadingsCard = ({ readings, timezone }: Props) => {
  const { t } = useTranslation();
  const [start] = readings;

  return (
    <Card title={t('cooling.timer.readings')}>
      {readings.map(reading => (
        <View key={reading.at} accessible style={commonStyles.row}>
          <AppText>{getLocalTime(reading.at, timezone)}</AppText>
          <AppText
            variant="detail"
            color={colors.secondaryText}
            style={commonStyles.fill}
          >
            {joinDetails(
              reading === start || !start
                ? t('cooling.timer.startStep')
                : formatShortDuration(countWholeMinutes(start.at, reading.at)),
              reading.enteredAt !== null &&
                isBackdated(reading) &&
                t('cooling.timer.enteredAt', {
                  time: getLocalTime(reading.enteredAt, timezone),
                }),
            )}
          </AppText>
          <AppText variant="bodyStrong">
            {formatTemperature(reading.valueC)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

export default ReadingsCard;
