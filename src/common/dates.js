import dayjs from 'dayjs'

const WEEK_DAY_COUNT = 7

/** Calendar days from `date` to `todayEpochMs`, in the local time zone. Negative for a future date. */
function countDaysSince (date, todayEpochMs) {
  return dayjs(todayEpochMs).startOf('day').diff(date.startOf('day'), 'day')
}

const isThisWeek = dayCount => dayCount > 0 && dayCount < WEEK_DAY_COUNT

/** `Today`, `This week` (the six days before today), or the month. */
export function formatDateGroup (isoDate, todayEpochMs) {
  const date = dayjs(isoDate)
  const dayCount = countDaysSince(date, todayEpochMs)
  if (dayCount === 0) return 'Today'
  return isThisWeek(dayCount) ? 'This week' : date.format('MMMM YYYY')
}

function formatDay (date, todayEpochMs) {
  const dayCount = countDaysSince(date, todayEpochMs)
  if (dayCount === 0) return 'Today'
  if (isThisWeek(dayCount)) return date.format('ddd')
  return date.format(date.isSame(todayEpochMs, 'year') ? 'D MMM' : 'D MMM YYYY')
}

/** `09:30` today, `Thu` this week, and then `3 Jan` or `3 Jan 2026`. */
export function formatShortDate (isoDate, todayEpochMs) {
  const date = dayjs(isoDate)
  return date.isSame(todayEpochMs, 'day') ? date.format('HH:mm') : formatDay(date, todayEpochMs)
}

/** `Today 09:30`, `Thu 09:30`, `3 Jan 09:30`. */
export function formatDateTime (isoDate, todayEpochMs) {
  const date = dayjs(isoDate)
  return `${formatDay(date, todayEpochMs)} ${date.format('HH:mm')}`
}
