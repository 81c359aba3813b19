import fc from 'fast-check';
import { geoUrl, navigationApps } from '../../../utils/places/navigationLinks';
import { parsePoint } from '../../../utils/places/parsePoint';
import { formatPoint, isOnGlobe } from '../../../utils/places/point';

const near = (lat, lng) => ({ point: { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) } });

test.each([
  '-33.8568, 151.2153',
  ' -33.8568\t151.2153\n',
  '(-33.8568,+151.2153)',
  '−33.8568°; 151.2153°',
  '-33,8568 151,2153',
  '-33,8568; 151,2153',
  '-33,8568, 151,2153',
  '33.8568° S, 151.2153° E',
  '33,8568° S, 151,2153° E',
  'S33.8568 E151.2153',
  '151.2153E 33.8568S',
  `33°51'24.5"S 151°12'55.1"E`,
  '33° 51′ 24.5″ S, 151° 12′ 55.1″ E',
  "S 33° 51.408' E 151° 12.918'",
  'https://www.google.com/maps/place/Opera/@-33.9,151.1,12z/data=!3m1!4b1!8m2!3d-33.8568!4d151.2153!16z',
  'https://www.google.com/maps/@-33.8568,151.2153,17z',
  'https://www.google.com/maps/search/-33.8568,+151.2153?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=-33.8568%2C151.2153',
  'https://www.google.com/maps/dir//-33.8568,151.2153/@-30.1,150.2,9z',
  'Meet here: maps.google.com/?q=-33.8568,151.2153',
  'https://maps.apple.com/?address=2%20Macquarie%20St&ll=-33.8568,151.2153&q=Opera',
  'https://maps.apple.com/place?coordinate=-33.8568,151.2153&name=Opera',
  'https://www.waze.com/live-map/directions?to=ll.-33.8568%2C151.2153',
  'https://www.openstreetmap.org/?mlat=-33.8568&mlon=151.2153#map=9/-30.1/150.2',
  'https://www.openstreetmap.org/#map=17/-33.8568/151.2153',
  'https://www.bing.com/maps?cp=-33.8568%7E151.2153&lvl=16',
  'geo:-33.8568,151.2153;u=35',
])('%s is the Opera House', (pasted) => {
  expect(parsePoint(pasted)).toEqual(near(-33.8568, 151.2153));
});

test.each([
  ['12 Rue de Rivoli', /Enter coordinates/],
  ['48,8584', /Enter coordinates/],
  ['48,85', /Enter coordinates/],
  ['48.8584', /Enter coordinates/],
  ['48.85 N 2.29 S', /Enter coordinates/],
  ['151.2153, -33.8568', /Latitude comes first/],
  [`48°61'0"N 2°0'0"E`, /Latitude/],
  ['https://maps.app.goo.gl/Xy12', /holds no coordinates/],
  ['geo:0,0?q=Rue+de+Rivoli', /holds no coordinates/],
  ['https://www.google.com/maps/dir/Paris/Lyon/@47.3,3.6,7z', /holds no coordinates/],
  ['https://www.google.com/maps/dir/48.85,2.29/Lyon/@47.3,3.6,7z', /holds no coordinates/],
])('%s is not guessed at', (pasted, problem) => {
  expect(parsePoint(pasted)).toEqual({ problem: expect.stringMatching(problem) });
});

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test('reads back every point and navigation link that the app writes', () => {
  fc.assert(
    fc.property(degrees(90), degrees(180), fc.string(), (lat, lng, name) => {
      const place = { lat, lng, name, address: name };
      for (const written of [
        formatPoint(place),
        geoUrl(place),
        ...navigationApps(place).map((app) => app.webUrl),
      ])
        expect(parsePoint(written)).toEqual(near(lat, lng));
    }),
    { seed: 5 },
  );
});

test('never throws, and never gives a place off the globe', () => {
  const piece = fc.constantFrom(
    ...'0 9 91 181 . , ° \' " N E S - % ( ) geo: https://x/@ ?q='.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), (pieces) => {
      const read = parsePoint(pieces.join(''));
      return 'problem' in read || isOnGlobe(read.point);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
