import type { TemplateContent } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Icon, { type IconName } from '../../components/Icon';
import { describeLimits } from '../../i18n/formatters';
import LimitGauge from '../../recording/components/LimitGauge';
import { colors, commonStyles } from '../../theme';
import { describeCoolingStages } from '../describeTemplate';

type Props = { content: TemplateContent };

function renderEntries(entries: string[], icon: IconName) {
  return entries.map(text => (
    <View key={text} style={commonStyles.row}>
      <Icon name={icon} color={colors.accent} />
      <AppText style={commonStyles.fill}>{text}</AppText>
    </View>
  ));
}

/** A template's limits or items, and its preset actions, read-only. */
const ContentCards = ({ content }: Props) => {
  const { t } = useTranslation();
  const { firstStage, finalStage } = describeCoolingStages(content);

  return (
    <>
      {content.type === 'temperature' && (
        <Card title={t('templates.detail.limits')}>
          <AppText>
            {t('templates.detail.passRange', {
              limits: describeLimits(content),
            })}
          </AppText>
          <LimitGauge
            limits={content}
            valueC={null}
            markerColor={colors.transparent}
          />
        </Card>
      )}
      {content.type === 'passfail' && (
        <Card title={t('templates.fields.items')}>
          {renderEntries(content.items, 'checkmark-circle-outline')}
        </Card>
      )}
      {content.type === 'cooling' && (
        <Card title={t('templates.detail.cooling')}>
          {firstStage !== undefined && (
            <DetailRow
              label={t('templates.fields.firstStage')}
              value={firstStage}
            />
          )}
          <DetailRow
            label={t('templates.fields.finalStage')}
            value={finalStage}
          />
        </Card>
      )}
      <Card title={t('templates.fields.correctiveOptions')}>
        {renderEntries(content.correctiveOptions, 'build-outline')}
        {content.correctiveOptions.length === 0 && (
          <AppText color={colors.secondaryText}>
            {t('templates.detail.noActions')}
          </AppText>
        )}
      </Card>
    </>
  );
};

export default ContentCards;
