import {selectSuggestions} from '../../src/screens/gameEdit/selectSuggestions';

function createTimeSlots(hours: number[], fieldIds = ['field-1']) {
  return hours.flatMap(hour =>
    fieldIds.map(fieldId => ({fieldId, start: `2027-06-12T${hour}:00:00Z`})),
  );
}

const CURRENT = {fieldId: 'field-2', start: '2027-06-12T14:00:00Z'};

test('later starts take precedence', () => {
  expect(
    selectSuggestions(createTimeSlots([12, 13, 14, 15, 16, 17, 18]), CURRENT),
  ).toEqual(createTimeSlots([14, 15, 16, 17]));
});

test('the nearest earlier starts fill the remainder', () => {
  expect(
    selectSuggestions(createTimeSlots([10, 11, 12, 13, 15]), CURRENT),
  ).toEqual(createTimeSlots([11, 12, 13, 15]));
});

test('the current field takes precedence at each start', () => {
  expect(
    selectSuggestions(createTimeSlots([15], ['field-1', 'field-2']), CURRENT),
  ).toEqual(createTimeSlots([15], ['field-2']));
});

test('an unscheduled game gets the earliest starts', () => {
  expect(selectSuggestions(createTimeSlots([10, 11, 12, 13, 15]), {})).toEqual(
    createTimeSlots([10, 11, 12, 13]),
  );
});
