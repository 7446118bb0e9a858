/** The index of an entry is its value: 0 is Sunday. */
const WEEKDAY_PHRASES = [
  'sunday, יום ראשון, בראשון, יום א',
  'monday, יום שני, בשני, יום ב',
  'tuesday, tue, יום שלישי, שלישי, יום ג',
  'wednesday, wed, יום רביעי, רביעי, יום ד',
  'thursday, thu, thurs, יום חמישי, חמישי, יום ה',
  'friday, fri, יום שישי, שישי, יום ו',
  'saturday, יום שבת, שבת',
];

/** 0 is January. */
const MONTH_PHRASES = [
  'january, in jan, ינואר',
  'february, feb, פברואר',
  'march, מרץ, מרס',
  'april, apr, אפריל',
  'in may, during may, of may, במאי, חודש מאי',
  'june, ביוני, חודש יוני',
  'july, ביולי, חודש יולי',
  'august, aug, אוגוסט',
  'september, sep, sept, ספטמבר',
  'october, oct, אוקטובר',
  'november, nov, נובמבר',
  'december, dec, דצמבר',
];

const NUMBER_PHRASES = [
  'zero, אפס',
  'a single',
  'two, couple of, שני, שתי',
  'three, שלושה, שלושת',
  'four, ארבעה, ארבעת',
  'five, חמישה, חמשת',
  'six, שישה, ששת',
  'seven, שבעה, שבעת',
  'eight, שמונה, שמונת',
  'nine, תשעה, תשעת',
  'ten, עשרה, עשרת',
];

export const NUMBERED_PHRASES = {
  weekday: WEEKDAY_PHRASES,
  monthName: MONTH_PHRASES,
  number: NUMBER_PHRASES,
};
