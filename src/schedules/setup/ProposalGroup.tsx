import { type StarterKey, toggleItem } from '@trivet/domain';
import Stack from '../../components/layout/Stack';
import SectionTitle from '../../components/SectionTitle';
import { joinDetails, joinLabels } from '../../i18n/formatters';
import StarterCheckbox from '../../templates/components/StarterCheckbox';
import { summariseContent } from '../../templates/describeTemplate';
import { describeTiming } from '../describeSchedule';
import type { Proposal } from './proposals';

type Props = {
  title: string;
  proposals: Proposal[];
  selectedKeys: StarterKey[];
  onChange: (selectedKeys: StarterKey[]) => void;
};

/** Returns one line for the limits and units, and one for the times. */
function describeProposal({ content, schedules }: Proposal): string {
  const unitLabels = joinLabels(...schedules.map(({ unitLabel }) => unitLabel));
  return [
    joinDetails(summariseContent(content), unitLabels),
    ...schedules.slice(0, 1).map(describeTiming),
  ].join('\n');
}

const ProposalGroup = ({ title, proposals, selectedKeys, onChange }: Props) => (
  <Stack>
    <SectionTitle title={title} />
    {proposals.map(proposal => (
      <StarterCheckbox
        key={proposal.key}
        label={proposal.content.name}
        description={describeProposal(proposal)}
        unavailableReason={proposal.unavailableReason}
        isSelected={selectedKeys.includes(proposal.key)}
        onPress={() => onChange(toggleItem(selectedKeys, proposal.key))}
      />
    ))}
  </Stack>
);

export default ProposalGroup;
