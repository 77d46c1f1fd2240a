import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { TIME_RANGE_LABELS, TIME_RANGES } from '../../../domain/progress/timeRange';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setFilters } from '../../../store/slices/filters';

export function RangeControl({ filterName }: { filterName: 'scoreRange' | 'trendRange' }) {
  const dispatch = useAppDispatch();
  const range = useAppSelector(state => state.filters[filterName]);
  return (
    <SegmentedControl
      label="Time range"
      options={TIME_RANGES}
      optionLabels={TIME_RANGE_LABELS}
      value={range}
      onChange={value => dispatch(setFilters({ [filterName]: value }))}
    />
  );
}
