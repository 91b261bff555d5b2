const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "7 Jan 2027" in the device's time zone. A named month cannot be taken for a day. */
export function formatDay(iso: string): string {
  const time = new Date(iso);
  return `${time.getDate()} ${MONTHS[time.getMonth()]} ${time.getFullYear()}`;
}

export function formatMoment(iso: string): string {
  const time = new Date(iso);
  return `${formatDay(iso)}, ${twoDigits(time.getHours())}:${twoDigits(time.getMinutes())}`;
}
