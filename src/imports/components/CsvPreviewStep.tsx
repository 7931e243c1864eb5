import {
  IMPORT_ROW_STATUSES,
  type ImportKind,
  type ImportResult,
  type ImportRowStatus,
} from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChoiceChips from '../../components/form/ChoiceChips';
import ActionBar from '../../components/layout/ActionBar';
import ListNotices from '../../components/layout/ListNotices';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenList from '../../components/layout/ScreenList';
import Notice from '../../components/Notice';
import { joinDetails } from '../../i18n/formatters';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import ImportRowCard from './ImportRowCard';

type Props = {
  kind: ImportKind;
  fileName: string;
  preview: ImportResult;
  isImporting: boolean;
  onImport: () => void;
  onPickFile: () => void;
};

const CsvPreviewStep = ({
  kind,
  fileName,
  preview,
  isImporting,
  onImport,
  onPickFile,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { refusedCount, createdCount, updatedCount, rows } = preview;
  const canImport = refusedCount === 0 && createdCount + updatedCount > 0;

  const statuses = IMPORT_ROW_STATUSES.filter(
    status => preview[`${status}Count`] > 0,
  );
  const [chosenStatus, setChosenStatus] = useState<ImportRowStatus>();
  const listedStatus =
    statuses.find(status => status === chosenStatus) ?? statuses[0];

  const renderNotice = () => {
    if (refusedCount > 0) {
      return (
        <Notice
          tone="fail"
          icon="alert-circle-outline"
          title={t('imports.refused', { count: refusedCount })}
          message={t('imports.refusedMessage')}
        />
      );
    }
    const hasInvitations = kind === 'users' && createdCount > 0;
    return (
      <Notice
        tone="info"
        icon="information-circle-outline"
        title={
          hasInvitations
            ? t('imports.invitations', { count: createdCount })
            : undefined
        }
        message={t(canImport ? 'imports.previewMessage' : 'imports.upToDate')}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={t(`imports.${kind}.title`)}
        subtitle={fileName}
        onBack={navigation.goBack}
      />
      <ScreenList
        data={rows.filter(row => row.status === listedStatus)}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item }) => <ImportRowCard row={item} />}
        ListHeaderComponent={
          <ListNotices>
            {renderNotice()}
            <ChoiceChips
              options={statuses.map(status => ({
                value: status,
                label: joinDetails(
                  t(`imports.statuses.${status}`),
                  String(preview[`${status}Count`]),
                ),
              }))}
              value={listedStatus}
              onChange={setChosenStatus}
            />
          </ListNotices>
        }
      />
      <ActionBar>
        <Button
          variant={canImport ? 'secondary' : 'primary'}
          label={t('imports.chooseAnotherFile')}
          isDisabled={isImporting}
          onPress={onPickFile}
        />
        {canImport && (
          <Button
            label={t('imports.confirm')}
            isLoading={isImporting}
            onPress={onImport}
          />
        )}
      </ActionBar>
    </Screen>
  );
};

export default CsvPreviewStep;
