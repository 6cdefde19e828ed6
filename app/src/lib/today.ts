import dayjs from 'dayjs';

/** The person's own local day, as `YYYY-MM-DD`. */
export function today(): string {
  return dayjs().format('YYYY-MM-DD');
}
