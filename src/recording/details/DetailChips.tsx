import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import type { IconName } from '../../components/Icon';
import { joinLabels } from '../../i18n/formatters';
import { commonStyles, useLayout } from '../../theme';
import DetailTextSheet from './DetailTextSheet';
import PhotoChip from './PhotoChip';
import {
  FIELD_BY_TEXT_KIND,
  type RecordDetails,
  type TextKind,
} from './recordDetails';
import type { PhotoField } from './usePhoto';

const ICONS: Record<TextKind, IconName> = {
  dish: 'restaurant-outline',
  supplier: 'cube-outline',
  probe: 'pricetag-outline',
  note: 'create-outline',
};

type Props = Pick<PhotoField, 'onBeforeCamera' | 'onCameraCancelled'> & {
  siteId: string;
  textKinds: TextKind[];
  details: RecordDetails;
  /** If it returns a promise, a replaced photo is deleted only after that resolves. */
  onChange: (changes: Partial<RecordDetails>) => unknown;
  /** Scrolls sideways instead of wrapping, except in a tall window. */
  isSingleRow?: boolean;
  /** Chips shown before the others. */
  children?: ReactNode;
};

const DetailChips = ({
  siteId,
  textKinds,
  details,
  onChange,
  isSingleRow = false,
  children,
  ...cameraCallbacks
}: Props) => {
  const { t } = useTranslation();
  const { isTall } = useLayout();
  const [openKind, setOpenKind] = useState<TextKind | null>(null);

  const renderTextChip = (kind: TextKind) => {
    const title = t(`detailChips.${kind}.title`);
    const text = details[FIELD_BY_TEXT_KIND[kind]];
    const summary = text && kind === 'note' ? t('detailChips.noteAdded') : text;
    return (
      <Chip
        key={kind}
        icon={ICONS[kind]}
        label={summary ?? title}
        accessibilityLabel={joinLabels(title, text)}
        onPress={() => setOpenKind(kind)}
      />
    );
  };

  const chips = (
    <>
      {children}
      {textKinds.map(renderTextChip)}
      <PhotoChip
        photoName={details.photoName}
        onChange={photoName => onChange({ photoName })}
        {...cameraCallbacks}
      />
    </>
  );

  return (
    <>
      {isSingleRow ? (
        <ChipScroller isWrapping={isTall}>{chips}</ChipScroller>
      ) : (
        <View style={commonStyles.wrappingRow}>{chips}</View>
      )}
      {openKind && (
        <DetailTextSheet
          siteId={siteId}
          kind={openKind}
          initialText={details[FIELD_BY_TEXT_KIND[openKind]]}
          onSubmit={text => onChange({ [FIELD_BY_TEXT_KIND[openKind]]: text })}
          onClose={() => setOpenKind(null)}
        />
      )}
    </>
  );
};

export default DetailChips;
