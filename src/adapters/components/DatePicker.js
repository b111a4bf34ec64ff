import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {BottomSheet, Button} from '~components/common';
import {useColor} from '~theme';

// The native pickers take a Date in the device's time zone, which is how an
// ISO date-time without an offset is parsed.
const MODES = {
  date: {
    title: 'Choose a date',
    display: 'inline',
    pattern: 'yyyy-MM-dd',
    parseValue: value => new Date(`${value}T12:00:00`),
  },
  time: {
    title: 'Choose a time',
    display: 'spinner',
    pattern: 'HH:mm',
    parseValue: value => new Date(`2025-01-15T${value}:00`),
  },
};

const AndroidDatePicker = ({mode, value, onConfirm, onCancel}) => {
  // The library's component resets the dialog whenever a callback changes.
  const openDialog = useEffectEvent(() => {
    const {pattern, parseValue} = MODES[mode];
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value),
      onValueChange: (event, date) => onConfirm(format(date, pattern)),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

const IosDatePicker = ({mode, value, onConfirm, onCancel}) => {
  const {title, display, pattern, parseValue} = MODES[mode];
  const accentColor = useColor('primary');
  const [selectedDate, setSelectedDate] = useState(parseValue(value));
  const confirmSelection = () => onConfirm(format(selectedDate, pattern));

  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={confirmSelection} />}
      onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={display}
        value={selectedDate}
        accentColor={accentColor}
        style={styles.picker}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});

export default Platform.select({
  android: AndroidDatePicker,
  ios: IosDatePicker,
});
