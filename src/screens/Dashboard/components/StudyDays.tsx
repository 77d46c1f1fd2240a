import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { Surface } from '../../../components/atoms/Surface';
import { ACTIVITY_COLORS, CalendarChart } from '../../../components/charts/CalendarChart';
import { Swatch } from '../../../components/charts/LegendItem';
import { Section } from '../../../components/molecules/Section';
import { ChartSelection } from '../../../components/molecules/ChartSelection';
import { formatDay, type EpochDay } from '../../../domain/calendar';
import { getAt } from '../../../domain/collections';
import { formatQuantity } from '../../../domain/format';
import { CALENDAR_WEEK_COUNT, type CalendarDay } from '../../../domain/progress/studyDays';
import { describeDayTotal } from '../helpers';

function ActivityLegend() {
  return (
    <Row wraps gap="xs" aria-hidden>
      <AppText variant="caption">Less</AppText>
      {ACTIVITY_COLORS.map(color => (
        <Swatch key={color} color={color} />
      ))}
      <AppText variant="caption">More</AppText>
    </Row>
  );
}

export function StudyDays({ calendar, today }: { calendar: CalendarDay[]; today: EpochDay }) {
  const [chosenDay, setChosenDay] = useState<EpochDay | null>(null);
  const selected = calendar.find(({ day }) => day === chosenDay) ?? getAt(calendar, -1);
  const selectedIndex = calendar.indexOf(selected);
  const studyDayCount = calendar.filter(({ total }) => total !== null).length;
  const summary = `${formatQuantity(studyDayCount, 'study day')} in ${CALENDAR_WEEK_COUNT} weeks`;

  function selectDay(index: number): void {
    setChosenDay(getAt(calendar, index).day);
  }

  return (
    <Section title="Study days">
      <Surface>
        <View>
          <CalendarChart
            description={`Calendar: ${summary}`}
            days={calendar}
            selectedIndex={selectedIndex}
            onSelect={selectDay}
          />
          <ChartSelection
            itemName="day"
            index={selectedIndex}
            count={calendar.length}
            title={selected.day === today ? 'Today' : formatDay(selected.day, 'EEEE d MMMM')}
            caption={describeDayTotal(selected.total)}
            isChosenByUser={chosenDay !== null}
            legend={<ActivityLegend />}
            onSelect={selectDay}
          />
        </View>
        <AppText variant="caption">
          {summary}. A day counts once you see a card or finish a test, and days in a row make your
          streak.
        </AppText>
      </Surface>
    </Section>
  );
}
