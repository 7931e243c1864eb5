import { MAX_TEMPLATE_ITEMS, nameSchema, reportCode } from '@trivet/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import Field from '../../components/form/Field';
import TextEntrySheet from '../../components/sheets/TextEntrySheet';
import { describeFieldError } from '../../i18n/errorMessages';
import { joinLabels } from '../../i18n/formatters';
import { commonStyles } from '../../theme';
import type { ListField } from '../contentChanges';
import EntryRow from './EntryRow';
import type { TemplateFormControl } from './templateForm';

type Props = { control: TemplateFormControl; name: ListField };

/** Adds, edits, reorders and removes checklist items or preset actions. */
const EntryListField = ({ control, name }: Props) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const entries = field.value;
  const label = t(`templates.fields.${name}`);
  const [isReordering, setIsReordering] = useState(false);
  // Equals `entries.length` while adding.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const canReorder = entries.length > 1;

  const omitEntry = (index: number) =>
    entries.filter((_text, otherIndex) => otherIndex !== index);

  /** Removes the entry at `fromIndex` and inserts `text` at `toIndex`. */
  const putEntry = (text: string, fromIndex: number, toIndex = fromIndex) => {
    const newEntries = omitEntry(fromIndex);
    newEntries.splice(toIndex, 0, text);
    field.onChange(newEntries);
  };

  return (
    <Field
      label={label}
      hint={t(`templates.editor.${name}.hint`)}
      error={describeFieldError(fieldState.error?.message)}
    >
      {entries.map((text, index) => (
        <EntryRow
          key={text}
          text={text}
          isReordering={isReordering && canReorder}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onEdit={() => setEditedIndex(index)}
          onMove={offset => putEntry(text, index, index + offset)}
          onRemove={() => field.onChange(omitEntry(index))}
        />
      ))}
      <View style={commonStyles.wrappingRow}>
        {entries.length < MAX_TEMPLATE_ITEMS && (
          <Chip
            icon="add"
            label={t(`templates.editor.${name}.add`)}
            onPress={() => setEditedIndex(entries.length)}
          />
        )}
        {canReorder && (
          <Chip
            role="checkbox"
            icon="swap-vertical"
            label={t('templates.editor.reorder')}
            accessibilityLabel={joinLabels(
              t('templates.editor.reorder'),
              label,
            )}
            isSelected={isReordering}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      {editedIndex !== null && (
        <TextEntrySheet
          title={t(
            `templates.editor.${name}.${editedIndex < entries.length ? 'edit' : 'add'}`,
          )}
          label={t(`templates.editor.${name}.label`)}
          schema={nameSchema.refine(
            text => !omitEntry(editedIndex).includes(text),
            reportCode('duplicate'),
          )}
          initialText={entries[editedIndex]}
          onSubmit={text => putEntry(text, editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
};

export default EntryListField;
