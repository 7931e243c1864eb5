import moment from 'moment-timezone';
import { useState } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';
import {
  applySelection,
  formatSelection,
  type DateTimePickerProps,
} from '../../src/services/DateTimePicker';
import { colors, typography } from '../../src/theme';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date (YYYY-MM-DD)', time: 'Time (HH:mm)' };

const PickerDialog = (props: DateTimePickerProps) => {
  const { mode, value, onConfirm, onCancel } = props;
  const [text, setText] = useState(formatSelection(value, props));
  const isValid = moment.utc(text, INPUT_FORMATS[mode], true).isValid();

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{props.title}</Text>
          <Text style={styles.label}>{INPUT_LABELS[mode]}</Text>
          <TextInput
            accessibilityLabel={INPUT_LABELS[mode]}
            autoFocus
            selectTextOnFocus
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={styles.actions}>
            <Pressable role="button" onPress={onCancel} style={styles.button}>
              <Text style={styles.buttonText}>{props.cancelLabel}</Text>
            </Pressable>
            <Pressable
              role="button"
              disabled={!isValid}
              onPress={() => onConfirm(applySelection(text, props))}
              style={[styles.button, !isValid && styles.disabledButton]}
            >
              <Text style={styles.buttonText}>{props.confirmLabel}</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
};

const FakeDateTimePicker = (props: DateTimePickerProps) =>
  props.isVisible ? <PickerDialog {...props} /> : null;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 312,
    gap: 8,
    padding: 24,
    paddingBottom: 12,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  title: { marginBottom: 8, ...typography.subtitle, color: colors.text },
  label: { ...typography.detail, color: colors.secondaryText },
  input: {
    height: 64,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.border,
    ...typography.display,
    textAlign: 'center',
    color: colors.text,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16 },
  disabledButton: { opacity: 0.4 },
  buttonText: { ...typography.bodyStrong, color: colors.primary },
});

export default FakeDateTimePicker;
