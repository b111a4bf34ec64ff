import CalendarRange from 'lucide-react-native/icons/calendar-range';
import {useState} from 'react';
import {ActionSheet, PickerInput} from '~components/common';
import {
  formatDateRange,
  getPresetRange,
  RANGE_PRESETS,
} from '~domain/reports/dateRanges';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import CustomRangeSheet from './CustomRangeSheet';

/** `onChange` receives `{preset}` or `{customRange}`. */
const DateRangeField = ({range, currentPreset, onChange}) => {
  const business = useBusiness();
  const today = useToday();
  const [sheetName, setSheetName] = useState(null);
  const presetActions = Object.entries(RANGE_PRESETS).map(
    ([preset, {label}]) => ({
      label,
      description: formatDateRange(getPresetRange(preset, today), business),
      isCurrent: preset === currentPreset,
      onPress: () => onChange({preset}),
    }),
  );

  return (
    <>
      <PickerInput
        icon={CalendarRange}
        text={formatDateRange(range, business)}
        onPress={() => setSheetName('presets')}
      />
      <ActionSheet
        isVisible={sheetName === 'presets'}
        title="Date range"
        actions={[
          ...presetActions,
          {
            label: 'Custom range',
            description: 'Choose the first and last day',
            onPress: () => setSheetName('custom'),
          },
        ]}
        onClose={() => setSheetName(null)}
      />
      {sheetName === 'custom' && (
        <CustomRangeSheet
          range={range}
          onSubmit={customRange => onChange({customRange})}
          onClosed={() => setSheetName(null)}
        />
      )}
    </>
  );
};

export default DateRangeField;
