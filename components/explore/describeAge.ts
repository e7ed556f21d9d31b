import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** "3 hours ago" */
export const describeAge = (then: number, now: number) => dayjs(Math.min(then, now)).from(now);
