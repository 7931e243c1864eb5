import { optionalNameSchema, optionalNoteSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import TextEntrySheet from '../../components/sheets/TextEntrySheet';
import { useAppSelector } from '../../store/hooks';
import { selectRecentLabels, type TextKind } from './recordDetails';

type Props = {
  siteId: string;
  kind: TextKind;
  initialText: string | null;
  onSubmit: (text: string | null) => unknown;
  onClose: () => void;
};

const DetailTextSheet = ({ siteId, kind, ...sheetProps }: Props) => {
  const { t } = useTranslation();
  const isNote = kind === 'note';
  const recentLabels = useAppSelector(state =>
    isNote ? undefined : selectRecentLabels(state, siteId, kind),
  );

  return (
    <TextEntrySheet
      {...sheetProps}
      title={t(`detailChips.${kind}.title`)}
      label={t(`detailChips.${kind}.label`)}
      schema={isNote ? optionalNoteSchema : optionalNameSchema}
      suggestions={recentLabels}
      isMultiline={isNote}
    />
  );
};

export default DetailTextSheet;
