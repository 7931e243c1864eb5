import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import { joinDetails } from '../../i18n/formatters';
import { colors } from '../../theme';
import ChangeList from '../components/ChangeList';
import { listContentChanges } from '../contentChanges';
import type { EditConflict } from './useSaveTemplate';

type Props = {
  conflict: EditConflict;
  onLoadLatest: () => void;
  onOverwrite: () => void;
  onClose: () => void;
};

const ConflictSheet = ({
  conflict,
  onLoadLatest,
  onOverwrite,
  onClose,
}: Props) => {
  const { t } = useTranslation();
  const changes = listContentChanges(
    conflict.baseTemplate,
    conflict.latestTemplate,
  );
  const { status, version } = conflict.latestTemplate;

  return (
    <Sheet title={t('templates.conflict.title')} onClose={onClose}>
      <SheetScrollView>
        <AppText color={colors.secondaryText}>
          {t('templates.conflict.message')}
        </AppText>
        <Card title={t('templates.conflict.changes')}>
          {changes.length > 0 && <ChangeList changes={changes} />}
          <DetailRow
            label={t('templates.conflict.status')}
            value={joinDetails(
              t(`templates.statuses.${status}`),
              version > 0 && t('templates.version', { version }),
            )}
          />
        </Card>
        <Button
          variant="secondary"
          label={t('templates.conflict.useTheirs')}
          onPress={onLoadLatest}
        />
        <Button
          variant="destructive"
          label={t('templates.conflict.useMine')}
          onPress={onOverwrite}
        />
      </SheetScrollView>
    </Sheet>
  );
};

export default ConflictSheet;
