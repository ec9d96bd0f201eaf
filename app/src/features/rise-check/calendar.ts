import type { Day } from '@rental/domain';

const LONGEST_LINE_BYTES = 75;

const asText = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\n/g, '\\n');

/** A line that is too long goes on in the next, after a space. */
function fold(line: string): string {
  const lines = [''];
  for (const letter of line) {
    const longer = lines.at(-1) + letter;
    if (new TextEncoder().encode(longer).length > LONGEST_LINE_BYTES) lines.push(` ${letter}`);
    else lines[lines.length - 1] = longer;
  }
  return lines.join('\r\n');
}

interface YearlyEvent {
  id: string;
  first: Day;
  title: string;
  description: string;
  url: string;
  warnDaysBefore: number;
}

/** An iCalendar file (RFC 5545) with one all-day event a year. */
export function yearlyCalendar(event: YearlyEvent, now: Date): string {
  // Calendars skip a date that a year lacks.
  const first = event.first.replace(/02-29$/, '02-28');
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Rental Review Community//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `DTSTAMP:${now.toISOString().replace(/[-:]|\.\d+/g, '')}`,
    `DTSTART;VALUE=DATE:${first.replace(/-/g, '')}`,
    'RRULE:FREQ=YEARLY',
    'TRANSP:TRANSPARENT',
    `SUMMARY:${asText(event.title)}`,
    `DESCRIPTION:${asText(`${event.description}\n${event.url}`)}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${asText(event.title)}`,
    // An all-day event starts at midnight. Fourteen hours earlier is ten in the morning.
    `TRIGGER:-P${event.warnDaysBefore - 1}DT14H`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${fold(line)}\r\n`).join('');
}
