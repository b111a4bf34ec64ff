import {useState} from 'react';
import {BottomSheet, Button} from '~components/common';
import InputBox from '~components/common/InputBox';
import {TYPOGRAPHY, useColor} from '~theme';

const LABELS = {date: 'Choose a date', time: 'Choose a time'};

// Without a maximum, a date input accepts six-digit years.
const MAX_VALUES = {date: '9999-12-31'};

const DatePicker = ({mode, value, onConfirm, onCancel}) => {
  const [draftValue, setDraftValue] = useState(value);
  const color = useColor('text');
  return (
    <BottomSheet
      title={LABELS[mode]}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!draftValue}
          onPress={() => onConfirm(draftValue)}
        />
      }>
      <InputBox>
        <input
          type={mode}
          aria-label={LABELS[mode]}
          max={MAX_VALUES[mode]}
          value={draftValue}
          onChange={event => setDraftValue(event.target.value)}
          style={{...INPUT_STYLE, color}}
        />
      </InputBox>
    </BottomSheet>
  );
};

const INPUT_STYLE = {
  position: 'relative',
  flex: 1,
  alignSelf: 'stretch',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: TYPOGRAPHY.large.fontFamily,
  fontSize: TYPOGRAPHY.large.fontSize,
};

export default DatePicker;
