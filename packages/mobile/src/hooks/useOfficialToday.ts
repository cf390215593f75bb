import { useAppSelector } from '../state/hooks';
import { selectOfficialTimezone } from '../state/schedule/scheduleSelectors';
import { getLocalDate } from '../utils/time';
import { useNow } from './useNow';

/** Today's date on the official's screens. */
export function useOfficialToday(): string {
    return getLocalDate(useNow(), useAppSelector(selectOfficialTimezone));
}
