import { type AuditEntry, getAlertId, type Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import AcknowledgeButton from '../../alerts/components/AcknowledgeButton';
import { usePermission } from '../../auth/useCurrentUser';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppSelector } from '../../store/hooks';
import {
  type LinkedRecord,
  selectBreachedNewerVersion,
} from '../recordSelectors';

type Props = {
  record: LinkedRecord;
  site: Site;
  /** Undefined until loaded. */
  auditEntries: AuditEntry[] | undefined;
};

/** The next step for a record, if it has one: recording a voided check again, or acknowledging a fail. */
const RecordActionBar = ({ record, site, auditEntries }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canAcknowledge = usePermission('acknowledgeAlerts');
  const { instance } = record;
  const breachedVersion = useAppSelector(state =>
    selectBreachedNewerVersion(state, record, instance),
  );

  if (instance.outcome === null) {
    const customItems = record.itemResults.map(({ item }) => item);
    return (
      <ActionBar>
        <Button
          label={t('records.recordAgain')}
          onPress={() =>
            navigation.navigate('RecordCheck', { instance, site, customItems })
          }
        />
      </ActionBar>
    );
  }

  const alertId = getAlertId('fail', record.id);
  const hasFailAlert =
    record.outcome === 'fail' || breachedVersion !== undefined;
  // A fail alert closes only by acknowledgement, which is its only audit entry.
  const isAlertOpen =
    hasFailAlert && auditEntries?.every(({ entityId }) => entityId !== alertId);

  return canAcknowledge && isAlertOpen ? (
    <ActionBar>
      <AcknowledgeButton
        alertId={alertId}
        label={t('records.acknowledgeFail')}
      />
    </ActionBar>
  ) : null;
};

export default RecordActionBar;
