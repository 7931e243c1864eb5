import type { MainScreenProps } from '../../types/navigation';
import SitePicker from '../components/SitePicker';

const SitePickerScreen = ({ navigation }: MainScreenProps<'SitePicker'>) => (
  <SitePicker onClose={navigation.goBack} />
);

export default SitePickerScreen;
