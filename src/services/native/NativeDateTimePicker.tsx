import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { colors, sizes } from '../../theme';
import {
  applySelection,
  clampDate,
  formatSelection,
  type DateTimePickerProps,
} from '../DateTimePicker';

const NativeDateTimePicker = (props: DateTimePickerProps) => {
  const { isVisible, value, minimumDate, maximumDate, title } = props;

  // On Android a new `date` resets the open dialog, so it is fixed on opening.
  const [snapshot, setSnapshot] = useState({
    isVisible,
    date: clampDate(value, props),
  });
  if (snapshot.isVisible !== isVisible) {
    setSnapshot({ isVisible, date: clampDate(value, props) });
  }

  // On Android the library keeps the callbacks from the render that opened it.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const handleConfirm = (date: Date) => {
    const { current } = latestProps;
    current.onConfirm(applySelection(formatSelection(date, current), current));
  };

  const renderHeader = useCallback(
    () => (
      <Text accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={props.mode}
      date={snapshot.date}
      timeZoneName={props.timezone}
      // The library throws when the minimum is after the maximum.
      minimumDate={minimumDate && clampDate(minimumDate, { maximumDate })}
      maximumDate={maximumDate}
      is24Hour
      locale="en_GB"
      customHeaderIOS={renderHeader}
      modalStyleIOS={styles.modal}
      pickerStyleIOS={styles.picker}
      buttonTextColorIOS={colors.primary}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onConfirm={handleConfirm}
      onCancel={() => latestProps.current.onCancel()}
    />
  );
};

const styles = StyleSheet.create({
  modal: { width: '95%', maxWidth: sizes.narrowColumn, alignSelf: 'center' },
  // The native picker sets its own width, so it does not stretch.
  picker: { alignItems: 'center' },
  title: {
    paddingTop: 16,
    paddingHorizontal: 16,
    fontSize: 16,
    fontWeight: '600',
    textAlign: 'center',
    color: colors.text,
  },
});

export default NativeDateTimePicker;
