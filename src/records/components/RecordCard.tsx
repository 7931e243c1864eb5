import type { CheckInstance, CheckRecord } from '@trivet/domain';
import type { ReactNode } from 'react';
import Card from '../../components/Card';
import ReadingsCard from '../../cooling/components/ReadingsCard';
import { useAppSelector } from '../../store/hooks';
import {
  selectBreachedNewerVersion,
  selectRecordTemplate,
} from '../recordSelectors';
import CoolingCurve from './CoolingCurve';
import ItemResultRow from './ItemResultRow';
import RecordFacts from './RecordFacts';
import RecordHeadline from './RecordHeadline';
import RecordNotices from './RecordNotices';

type Props = {
  record: CheckRecord;
  instance: CheckInstance;
  timezone: string;
  children?: ReactNode;
};

/** One record's values against the limits of its version. */
const RecordCard = ({ record, instance, timezone, children }: Props) => {
  const template = useAppSelector(state => selectRecordTemplate(state, record));
  const breachedVersion = useAppSelector(state =>
    selectBreachedNewerVersion(state, record, instance),
  );
  const isCooling = record.coolingReadings.length > 0;

  return (
    <>
      <Card>
        <RecordHeadline
          record={record}
          template={template}
          failsNewerLimits={breachedVersion !== undefined}
        />
        <RecordNotices record={record} breachedVersion={breachedVersion} />
        {record.itemResults.map(itemResult => (
          <ItemResultRow key={itemResult.item} {...itemResult} />
        ))}
        {isCooling && template && (
          <CoolingCurve
            readings={record.coolingReadings}
            template={template}
            timezone={timezone}
          />
        )}
        <RecordFacts record={record} instance={instance} timezone={timezone} />
        {children}
      </Card>
      {isCooling && (
        <ReadingsCard readings={record.coolingReadings} timezone={timezone} />
      )}
    </>
  );
};

export default RecordCard;
