import { formatCalendarDate, formatTimeOfDay, getLocalDate } from '@drone-pilot/domain/values/time';
import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useAppServices } from '../app-services';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/controls/touchable';
import { useInputStyles } from './field-frame';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, depending on `mode`. An empty string means no value. */
  value: string;
  onChange: (value: string) => void;
}

/** Opens the system picker: a dialog on Android, and inline below the input on iOS. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const currentTime = useAppServices().clock.getCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isDate = mode === 'date';
  const currentDate = getLocalDate(currentTime);
  const pickerText = value || (isDate ? currentDate : format(currentTime, 'HH:mm'));
  const pickerValue = parseISO(isDate ? pickerText : `${currentDate}T${pickerText}`);
  const valueText = isDate ? formatCalendarDate(pickerText) : formatTimeOfDay(pickerText);
  const displayText = value ? valueText : 'Not set';

  function togglePicker(): void {
    Keyboard.dismiss();
    // The iOS picker has no confirm button, so the value that it opens with counts as chosen.
    if (Platform.OS === 'ios' && !value && !isPickerOpen) onChange(pickerText);
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={displayText}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={styles.box}
      >
        <Text color={value ? 'text' : 'textMuted'}>{displayText}</Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          display={Platform.select({
            ios: isDate ? 'inline' : 'spinner',
            default: 'default',
          } as const)}
          is24Hour={false}
          accentColor={colors.accent}
          onDismiss={() => setIsPickerOpen(false)}
          onValueChange={(_event, time) => {
            if (Platform.OS === 'android') setIsPickerOpen(false);
            onChange(isDate ? getLocalDate(time) : format(time, 'HH:mm'));
          }}
        />
      )}
    </>
  );
}
