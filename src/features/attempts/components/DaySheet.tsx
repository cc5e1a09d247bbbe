import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Sheet, Text, Touchable } from '@/components/ui';
import { useServices } from '@/store/hooks';
import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, radii, type Theme, useStyles } from '@/theme';

import { listCalendarWeeks } from '../rules/listCalendarWeeks';

interface DaySheetProps {
  selectedDay: Date;
  /** No later day can be chosen. */
  today: Date;
  onSelect: (day: Date) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

function addMonths(date: Date, monthCount: number): Date {
  return new Date(date.getFullYear(), date.getMonth() + monthCount, 1);
}

export function DaySheet({ selectedDay, today, onSelect, onClose }: DaySheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const [month, setMonth] = useState(selectedDay);
  const [firstWeekday] = useState(useServices().getFirstWeekday);
  const weeks = listCalendarWeeks(month, firstWeekday);
  const { attempts } = strings;

  function selectDay(day: Date): void {
    onClose();
    onSelect(day);
  }

  function renderDay(day: Date): ReactElement {
    if (day.getMonth() !== month.getMonth()) return <View key={day.getDay()} style={styles.day} />;
    const isSelected = day.toDateString() === selectedDay.toDateString();
    return (
      <Touchable
        key={day.getDay()}
        role="radio"
        aria-label={attempts.formatFullDay(day)}
        aria-checked={isSelected}
        disabled={day > today}
        onPress={() => selectDay(day)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <Text variant="label" color={isSelected ? 'onSelected' : 'text'} isCompact>
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={attempts.formatMonth(month)}
      onClose={onClose}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label={attempts.previousMonth}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label={attempts.nextMonth}
            disabled={addMonths(month, 1) > today}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={attempts.day} style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {weeks[0].map((day) => (
            <Text
              key={day.getDay()}
              variant="caption"
              color="mutedText"
              isCompact
              style={styles.weekday}
            >
              {attempts.formatWeekday(day)}
            </Text>
          ))}
        </View>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Seven touch targets need part of the sheet's padding on the narrowest phone.
    calendar: { marginHorizontal: -10 },
    week: { flexDirection: 'row' },
    weekday: { flex: 1, textAlign: 'center' },
    day: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.selected },
  });
