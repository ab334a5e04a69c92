import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import { sizes, spacing } from '../../../theme/tokens';
import { useCalendars } from '../queries';
import { calendarHidden, calendarShown, selectScheduleSettings } from '../scheduleSlice';
import { useScheduleLabels } from '../useScheduleLabels';
import PersonalColorSheet from './PersonalColorSheet';

const CalendarChips = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { getCalendarName } = useScheduleLabels();
  const { hiddenCalendarIds } = useSelector(selectScheduleSettings);
  const [isPickingColor, setIsPickingColor] = useState(false);
  const calendars = useCalendars().data ?? [];
  const personalCalendar = calendars.find(({ teamId }) => !teamId);

  const renderChip = (calendar) => {
    const isHidden = hiddenCalendarIds.includes(calendar.id);
    return (
      <Chip
        key={calendar.id}
        role="checkbox"
        aria-checked={!isHidden}
        label={getCalendarName(calendar)}
        dotColor={calendar.color}
        icon={isHidden ? 'eye-off-outline' : undefined}
        muted={isHidden}
        onPress={() =>
          dispatch(isHidden ? calendarShown(calendar.id) : calendarHidden(calendar.id))
        }
      />
    );
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {calendars.map(renderChip)}
        {personalCalendar && (
          <IconButton
            icon="palette-outline"
            size={36}
            label={t('calendar.personalColor')}
            onPress={() => setIsPickingColor(true)}
          />
        )}
      </ScrollView>
      {isPickingColor && (
        <PersonalColorSheet calendar={personalCalendar} onClose={() => setIsPickingColor(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { minHeight: sizes.touchTarget, gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default CalendarChips;
