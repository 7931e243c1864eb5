import {
  type CoolingLimits,
  formatLimit,
  listCoolingStages,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeDuration } from '../../checks/describeCoolingFailure';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import TitleBlock from '../../components/TitleBlock';
import { useAppSelector } from '../../store/hooks';
import { commonStyles } from '../../theme';
import { COOLING_LEAD_MINS } from '../coolingDraft';

type Props = { limits: CoolingLimits };

/** The stages ahead of a batch that has not started. */
const CoolingPlanCard = ({ limits }: Props) => {
  const { t } = useTranslation();
  const canRemind = useAppSelector(
    state => state.notificationPermission.isGranted,
  );
  const stages = listCoolingStages(limits);
  const reminderHint = t('cooling.start.planStageHint', {
    minutes: COOLING_LEAD_MINS,
  });

  return (
    <Card title={t('cooling.start.planTitle')}>
      <View accessible style={commonStyles.row}>
        <IconTile icon="flame-outline" />
        <TitleBlock
          title={t('cooling.start.planStart')}
          subtitle={t('cooling.start.planStartHint')}
        />
      </View>
      {stages.map((stage, index) => (
        <View key={stage.durationMins} accessible style={commonStyles.row}>
          <IconTile
            tone="info"
            icon={
              index === stages.length - 1
                ? 'snow-outline'
                : 'thermometer-outline'
            }
          />
          <TitleBlock
            title={t('cooling.start.planStage', {
              limit: formatLimit(stage.limitC),
              duration: describeDuration(stage.durationMins),
            })}
            subtitle={canRemind ? reminderHint : undefined}
          />
        </View>
      ))}
    </Card>
  );
};

export default CoolingPlanCard;
