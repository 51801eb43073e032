import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { formatWeekHeading } from '../../util/timeline/dayText';
import { getDayLayout } from '../../util/timeline/timelineDays';
import SectionHeading from '../ui/SectionHeading';
import DayBlock from './DayBlock';
import DayRow from './DayRow';
import EmptyWeekMessage from './EmptyWeekMessage';
import TodayBlock from './TodayBlock';

/** One day of the list. `entries` is undefined while the day is loading. */
export default function TimelineDay({ dateKey, entries, isFirst, isWeekEmpty }) {
  const display = useDisplay();
  const { type, defaultDetail, hasWeekHeading } = getDayLayout(dateKey, isFirst, display);

  if (type === 'today') {
    return (
      <View style={!isFirst && styles.belowRows}>
        <TodayBlock dateKey={dateKey} entries={entries} />
      </View>
    );
  }
  if (type === 'tomorrow') {
    return (
      <>
        <DayBlock dateKey={dateKey} entries={entries} />
        {isWeekEmpty && <EmptyWeekMessage />}
      </>
    );
  }
  return (
    <>
      {hasWeekHeading && (
        <SectionHeading style={[styles.weekHeading, !isFirst && styles.belowRows]}>
          {formatWeekHeading(dateKey, display)}
        </SectionHeading>
      )}
      <DayRow dateKey={dateKey} entries={entries} defaultDetail={defaultDetail} />
    </>
  );
}

const styles = StyleSheet.create({
  belowRows: { paddingTop: 18 },
  weekHeading: { paddingHorizontal: 30 },
});
