import { formatDate, getLocalDate, type Template } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Stack from '../../components/layout/Stack';
import TitleBlock from '../../components/TitleBlock';
import { joinDetails } from '../../i18n/formatters';
import { selectCurrentTimezone } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { colors, commonStyles, spacing } from '../../theme';
import { listContentChanges } from '../contentChanges';
import { summariseContent } from '../describeTemplate';
import { useTemplateVersions } from '../useTemplates';
import ChangeList from './ChangeList';

type Props = { template: Template };

const VersionHistory = ({ template }: Props) => {
  const { t } = useTranslation();
  const versions = useTemplateVersions(template);
  const timezone = useAppSelector(selectCurrentTimezone);

  if (versions.length === 0) {
    return null;
  }
  return (
    <Card title={t('templates.detail.history')}>
      {versions.map((entry, index) => {
        const previousEntry = versions[index + 1];
        return (
          <Stack key={entry.version} style={styles.entry}>
            <View style={commonStyles.row}>
              <TitleBlock
                title={joinDetails(
                  t('templates.version', { version: entry.version }),
                  summariseContent(entry),
                )}
                subtitle={joinDetails(
                  formatDate(
                    getLocalDate(entry.publishedAt, timezone),
                    'shortWithYear',
                  ),
                  entry.publishedByName,
                )}
              />
              {index === 0 && (
                <Badge tone="info" label={t('templates.detail.latest')} />
              )}
            </View>
            {previousEntry && (
              <ChangeList changes={listContentChanges(previousEntry, entry)} />
            )}
          </Stack>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export default VersionHistory;
