import { teamMemberInputSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import {
  useCreateTeamMemberMutation,
  useUpdateTeamMemberMutation,
} from '../../api/teamMembersApi';
import FormTextField from '../../components/form/FormTextField';
import SwitchRow from '../../components/form/SwitchRow';
import { useFormField } from '../../components/form/useFormField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
import type { MainScreenProps } from '../../types/navigation';

const TeamMemberEditorScreen = ({
  route,
}: MainScreenProps<'TeamMemberEditor'>) => {
  const { t } = useTranslation();
  const { site, member } = route.params;
  const [createTeamMember] = useCreateTeamMemberMutation();
  const [updateTeamMember] = useUpdateTeamMemberMutation();
  const form = useSchemaForm(
    teamMemberInputSchema,
    member ?? { siteId: site.id, displayName: '', active: true },
  );
  const activeField = useFormField(form.control, 'active');

  const submitProps = useSaveAndClose(form, async input => {
    const request = member
      ? updateTeamMember({ ...input, id: member.id })
      : createTeamMember(input);
    const { displayName: name } = await request.unwrap();
    return t(member ? 'team.saved' : 'team.added', { name });
  });

  return (
    <OnlineFormScreen
      {...submitProps}
      title={member?.displayName ?? t('team.add')}
      subtitle={site.name}
      submitLabel={t(member ? 'team.save' : 'team.addToTeam')}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('team.name')}
        hint={t('team.nameHint')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!member}
      />
      {member && (
        <SwitchRow
          label={t('team.active')}
          description={t('team.activeHint')}
          value={activeField.value ?? true}
          onChange={activeField.onChange}
        />
      )}
    </OnlineFormScreen>
  );
};

export default TeamMemberEditorScreen;
