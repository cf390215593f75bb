import { createCsv } from '../../utils/csv.js';
import { addDays, getLocalDate } from '../../utils/time.js';
import { GAME_HEADER } from './gameExport.js';

/** A file for an assigner to fill in, with its dates in the coming week. */
export function createExampleSchedule(now: Date): string {
    const date = addDays(getLocalDate(now, 'UTC'), 7);
    const header = GAME_HEADER.filter((name) => name !== 'Timezone');
    return createCsv(header, [
        [
            '101',
            date,
            '9:00 AM',
            60,
            'U10 Girls',
            'Otters',
            'Comets',
            'Riverside Park',
            'Field 1',
            '1200 River Rd',
            'Scheduled',
            '',
        ],
        [
            '102',
            date,
            '1:30 PM',
            90,
            'U14 Boys',
            'Falcons',
            'Rovers',
            'Riverside Park',
            'Field 2',
            '1200 River Rd',
            'Scheduled',
            '',
        ],
    ]);
}
