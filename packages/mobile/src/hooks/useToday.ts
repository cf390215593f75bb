import { getLocalDate } from '../utils/time';
import { useNow } from './useNow';

/** The current date in `timezone`, as YYYY-MM-DD. */
export function useToday(timezone: string): string {
    return getLocalDate(useNow(), timezone);
}
