import { format } from 'date-fns-tz/format'

/** The local day, as YYYY-MM-DD. */
export function localDate(date: Date): string {
  return format(date, 'yyyy-MM-dd')
}
