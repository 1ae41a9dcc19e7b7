import { format } from 'date-fns-tz/format'

/** The local day, as YYYY-MM-DD. */
export function localDate(moment: Date): string {
  return format(moment, 'yyyy-MM-dd')
}
