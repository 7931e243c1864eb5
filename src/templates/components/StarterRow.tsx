import { getStarterContent, type StarterKey, STARTERS } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailRow from '../../components/DetailRow';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import { joinDetails, joinLabels } from '../../i18n/formatters';
import { commonStyles } from '../../theme';
import { summariseContent } from '../describeTemplate';
import ContentCards from './ContentCards';
import StarterCheckbox, { type StarterCheckboxProps } from './StarterCheckbox';

type Props = Omit<StarterCheckboxProps, 'label' | 'description'> & {
  starterKey: StarterKey;
};

/** A library entry: a checkbox, and a button that previews the template. */
const StarterRow = ({ starterKey, ...checkboxProps }: Props) => {
  const { t } = useTranslation();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { timing, limitSource } = STARTERS[starterKey];
  const content = getStarterContent(starterKey);
  const timingText = t(`templates.library.timings.${timing ?? 'adhoc'}`);

  return (
    <View style={commonStyles.row}>
      <View style={commonStyles.fill}>
        <StarterCheckbox
          {...checkboxProps}
          label={content.name}
          description={joinDetails(summariseContent(content), timingText)}
        />
      </View>
      <IconButton
        icon="eye-outline"
        label={joinLabels(t('templates.library.preview'), content.name)}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <Sheet title={content.name} onClose={() => setIsPreviewOpen(false)}>
          <SheetScrollView>
            {limitSource && (
              <Notice
                tone="info"
                icon="information-circle-outline"
                message={t(`templates.library.limitSources.${limitSource}`)}
              />
            )}
            <ContentCards content={content} />
            <DetailRow
              label={t('templates.library.suggested')}
              value={timingText}
            />
          </SheetScrollView>
        </Sheet>
      )}
    </View>
  );
};

export default StarterRow;
