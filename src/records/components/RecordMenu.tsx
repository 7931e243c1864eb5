import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import IconButton from '../../components/IconButton';
import MenuRow from '../../components/MenuRow';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import type { RecordFormParams } from '../../types/navigation';

type FormName = 'FurtherAction' | 'RecordEditor' | 'VoidRecord';

const RecordMenu = (formParams: RecordFormParams) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canEdit = usePermission('editRecords');
  const canVoid = usePermission('voidRecords');
  const [isOpen, setIsOpen] = useState(false);

  const openForm = (name: FormName) => {
    setIsOpen(false);
    navigation.navigate(name, formParams);
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('records.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('records.menu')} onClose={() => setIsOpen(false)}>
          <SheetScrollView>
            <ConnectionNotice />
            <MenuRow
              icon="construct-outline"
              title={t('records.addAction')}
              subtitle={t('records.addActionHint')}
              onPress={() => openForm('FurtherAction')}
            />
            {canEdit && (
              <MenuRow
                icon="create-outline"
                title={t('records.editor.title')}
                subtitle={t('records.editor.fields')}
                onPress={() => openForm('RecordEditor')}
              />
            )}
            {canVoid && (
              <MenuRow
                icon="ban-outline"
                title={t('records.void.title')}
                subtitle={t('records.void.subtitle')}
                isDestructive
                onPress={() => openForm('VoidRecord')}
              />
            )}
          </SheetScrollView>
        </Sheet>
      )}
    </>
  );
};

export default RecordMenu;
