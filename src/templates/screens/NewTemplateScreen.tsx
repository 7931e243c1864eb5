import type { MainScreenProps } from '../../types/navigation';
import TemplateEditor from '../editor/TemplateEditor';

const NewTemplateScreen = ({ navigation }: MainScreenProps<'NewTemplate'>) => (
  <TemplateEditor
    // A draft shows only in the template list.
    onSaved={({ status }) =>
      status === 'draft' ? navigation.replace('Templates') : navigation.goBack()
    }
    onBack={navigation.goBack}
  />
);

export default NewTemplateScreen;
