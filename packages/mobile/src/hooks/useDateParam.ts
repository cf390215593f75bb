import { useLocalSearchParams } from 'expo-router';
import { addToDate, getLocalDate } from '../utils/time';
import { useNow } from './useNow';

/** The route's `date` parameter, or today in `timezone` if it is missing or not a valid YYYY-MM-DD date. */
export function useDateParam(timezone: string): string {
    const { date } = useLocalSearchParams<{ date?: string }>();
    const today = getLocalDate(useNow(), timezone);
    const isValid = date !== undefined && !Number.isNaN(Date.parse(date)) && addToDate(date, 0, 'day') === date;
    return isValid ? date : today;
}
