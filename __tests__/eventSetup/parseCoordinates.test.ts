import {parseCoordinates} from '../../src/utils/parseCoordinates';

test.each([
  '43.0731, -89.4012',
  '43.0731,-89.4012',
  ' 43.0731\t-89.4012\n',
  '(43.0731, −89.4012)',
  '43,0731, -89,4012',
  '43.07310° N, 89.40120° W',
  '43°04\'23.2"N 89°24\'04.3"W',
  '43° 4′ 23.2″ N, 89° 24′ 4.3″ W',
  'https://www.google.com/maps/@43.0731,-89.4012,17z',
  'https://www.google.com/maps/place/Park/@43.1,-89.5,17z/data=!3d43.0731!4d-89.4012',
  'https://www.google.com/maps/search/?api=1&query=43.0731%2C-89.4012',
  'https://maps.apple.com/?ll=43.0731,-89.4012&q=Park',
])('parses %j', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(43.0731, 4),
    lng: expect.closeTo(-89.4012, 4),
  });
});

test.each([
  '43.0731',
  '43,07',
  '-89.4012, 243.0731',
  '95.1, 43.2',
  '89.4° W, 43.07° N',
  '400 Park Road',
  'https://maps.app.goo.gl/x7Kq2',
])('returns null for %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});
