import { voidRequestSchema } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoidRecordMutation } from '../../api/recordsApi';
import { usePermission } from '../../auth/useCurrentUser';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import IconButton from '../../components/IconButton';
import MenuRow from '../../components/MenuRow';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import TextEntrySheet from '../../components/sheets/TextEntrySheet';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import type { LinkedRecord } from '../recordSelectors';

type Props = { record: LinkedRecord; checkName: string; timezone: string };

const RecordMenu = ({ record, checkName, timezone }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canEdit = usePermission('editRecords');
  const canVoid = usePermission('voidRecords');
  const [voidRecord] = useVoidRecordMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [isVoiding, setIsVoiding] = useState(false);

  const closeSheets = () => {
    setIsVoiding(false);
    setIsOpen(false);
  };

  const openActionForm = () => {
    closeSheets();
    navigation.navigate('FurtherAction', { record, checkName, timezone });
  };

  const openEditor = () => {
    closeSheets();
    navigation.navigate('RecordEditor', { record, checkName });
  };

  const submitReason = async (reason: string) => {
    await voidRecord({ recordId: record.id, data: { reason } }).unwrap();
    showSuccessMessage(t('records.void.done'));
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('records.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('records.menu')} onClose={closeSheets}>
          <SheetScrollView>
            <ConnectionNotice />
            <MenuRow
              icon="construct-outline"
              title={t('records.addAction')}
              subtitle={t('records.addActionHint')}
              onPress={openActionForm}
            />
            {canEdit && (
              <MenuRow
                icon="create-outline"
                title={t('records.editor.title')}
                subtitle={t('records.editor.fields')}
                onPress={openEditor}
              />
            )}
            {canVoid && (
              <MenuRow
                icon="ban-outline"
                title={t('records.void.title')}
                subtitle={t('records.void.subtitle')}
                isDestructive
                onPress={() => setIsVoiding(true)}
              />
            )}
          </SheetScrollView>
          {isVoiding && (
            <TextEntrySheet
              title={t('records.void.title')}
              label={t('records.void.label')}
              hint={t('records.void.hint')}
              schema={voidRequestSchema.shape.reason}
              submitLabel={t('records.void.submit')}
              isMultiline
              isDestructive
              onSubmit={submitReason}
              onClose={closeSheets}
            />
          )}
        </Sheet>
      )}
    </>
  );
};

export default RecordMenu;
