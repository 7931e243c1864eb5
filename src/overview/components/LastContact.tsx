import { tones } from '../../theme';
import { describeLastContact } from '../describeKitchen';
import type { Kitchen } from '../rankKitchens';
import IconLabel from './IconLabel';

type Props = { kitchen: Kitchen; now: string };

const LastContact = ({ kitchen, now }: Props) => (
  <IconLabel
    icon={kitchen.isDeviceSilent ? 'cloud-offline' : 'sync-outline'}
    label={describeLastContact(kitchen, now)}
    emphasisColor={kitchen.isDeviceSilent ? tones.fail.text : undefined}
  />
);

export default LastContact;
