import {getInitials} from '../../src/theme/monogram';
import {
  createTimestamp,
  formatDateRange,
  getLocalTime,
} from '../../src/utils/dateFormat';
import {parseNumber} from '../../src/utils/parseNumber';
import {formatAddress} from '../../src/utils/venueFormat';

test.each([
  ['2027-06-12', '00:00', 'America/Chicago', '2027-06-12T05:00:00Z'],
  ['2027-03-14', '03:30', 'America/Chicago', '2027-03-14T08:30:00Z'],
  ['2027-11-07', '06:00', 'America/Chicago', '2027-11-07T12:00:00Z'],
  ['2027-06-12', '08:00', 'Pacific/Guam', '2027-06-11T22:00:00Z'],
])('%s %s in %s is %s', (date, time, timeZone, expectedTimestamp) => {
  expect(createTimestamp(date, time, timeZone)).toBe(expectedTimestamp);
  expect(getLocalTime(expectedTimestamp, timeZone)).toBe(time);
});

test.each([
  ['2027-06-12', '2027-06-12', 'Jun 12'],
  ['2027-06-12', '2027-06-13', 'Jun 12–13'],
  ['2027-05-31', '2027-06-01', 'May 31–Jun 1'],
])('the range from %s to %s is %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  [' 40 ', 40],
  ['$1,250.50', 1250.5],
  ['7,5', 7.5],
  ['7.', 7],
  ['', null],
  ['1e3', NaN],
  ['1,2,3', NaN],
])('"%s" parses as %s', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

test.each([
  ['Cedar Park Outlaws', 'CP'],
  ['águilas', 'ÁG'],
  ['Storm - Black', 'SB'],
  ['🔥', '🔥'],
])('the initials of %s are %s', (teamName, expectedInitials) => {
  expect(getInitials(teamName)).toBe(expectedInitials);
});

test.each([
  ['4 Park Road', '4 Park Road, Madison, WI'],
  ['4 Madison Road', '4 Madison Road, Madison, WI'],
  ['4 Park Road, madison WI 53703', '4 Park Road, madison WI 53703'],
])('the address "%s" names its city once', (address, expectedText) => {
  expect(formatAddress({address, city: 'Madison, WI'})).toBe(expectedText);
});
