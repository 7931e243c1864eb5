import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { describeFailure } from '../../i18n/errorMessages';
import { commonStyles } from '../../theme';
import Button from '../Button';
import Chip from '../Chip';
import FieldError from '../form/FieldError';
import FormTextField from '../form/FormTextField';
import { useSchemaForm } from '../form/useSchemaForm';
import { ConfirmationContent } from './ConfirmationSheet';
import { getDiscardConfirmation } from './discardConfirmation';
import Sheet from './Sheet';
import SheetScrollView from './SheetScrollView';

type Props<Value> = {
  title: string;
  label: string;
  hint?: string;
  /** A text schema from the domain package, such as `nameSchema`. */
  schema: z.ZodType<Value, string | null | undefined>;
  initialText?: string | null;
  /** Pressing one submits it. */
  suggestions?: string[];
  isMultiline?: boolean;
  submitLabel?: string;
  /** The sheet closes once this resolves. If it rejects, the sheet says why and keeps the text. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
};

/** Asks for one piece of text. */
const TextEntrySheet = <Value,>({
  title,
  label,
  hint,
  schema,
  initialText,
  suggestions = [],
  isMultiline = false,
  submitLabel,
  onSubmit,
  onClose,
}: Props<Value>) => {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ text: schema }), {
    text: initialText ?? '',
  });
  const { isDirty, isSubmitting } = form.formState;
  const [failureMessage, setFailureMessage] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitText = form.handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setFailureMessage(describeFailure(error));
    }
  });

  const submitSuggestion = (suggestion: string) => {
    form.setValue('text', suggestion);
    submitText();
  };

  if (isConfirmingDiscard) {
    const confirmation = getDiscardConfirmation();
    const resumeEditing = () => setIsConfirmingDiscard(false);
    // The root element is a Sheet in both branches, so React keeps the one Modal.
    return (
      <Sheet title={confirmation.title} onClose={resumeEditing}>
        <ConfirmationContent
          {...confirmation}
          onResult={isConfirmed => (isConfirmed ? onClose() : resumeEditing())}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <SheetScrollView>
        {suggestions.length > 0 && (
          <View style={commonStyles.wrappingRow}>
            {suggestions.map(suggestion => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => submitSuggestion(suggestion)}
              />
            ))}
          </View>
        )}
        <FormTextField
          control={form.control}
          name="text"
          label={label}
          hint={hint}
          multiline={isMultiline}
          autoFocus={suggestions.length === 0}
          onSubmitEditing={isMultiline ? undefined : () => submitText()}
        />
        <FieldError message={failureMessage} />
      </SheetScrollView>
      <Button
        label={submitLabel ?? t('common.done')}
        isLoading={isSubmitting}
        onPress={submitText}
      />
    </Sheet>
  );
};

export default TextEntrySheet;
