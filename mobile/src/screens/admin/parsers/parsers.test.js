import { parseAliases } from './aliases';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { parseDate } from './date';
import { parsePercent } from './percent';

describe('parseCoordinates', () => {
  it.each([
    '5.6785, -0.1716',
    '5.6785,-0.1716',
    '  5.6785   -0.1716 ',
    '(5.6785000, -0.1716000)',
    '5,6785 -0,1716',
    '5,6785,-0,1716',
    '5,6785; -0,1716',
    '5.6785, −0.1716',
    '5.6785, - 0.1716',
    '-0.1716, 5.6785',
    'Lat: 5.6785 Long: -0.1716',
    '5.6785° N, 0.1716° W',
    '5.6785n 0.1716w',
    '5°40\'42.6"N 0°10\'17.76"W',
    '5° 40′ 42.6″ N, 0° 10′ 17.76″ W',
    'geo:5.6785,-0.1716?z=17',
    'https://www.google.com/maps/@5.6785,-0.1716,17.5z',
    'https://www.google.com/maps/place/Madina/@5.6,-0.2,15z/data=!8m2!3d5.6785!4d-0.1716',
    'https://maps.google.com/?q=5.6785%2C-0.1716',
    'https://maps.apple.com/?ll=5.6785,-0.1716&q=Pin',
    'https://www.openstreetmap.org/#map=17/5.6785/-0.1716',
    'https://www.openstreetmap.org/?mlat=5.6785&mlon=-0.1716#map=12/5.6/-0.2',
  ])('parses %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ position: { lat: 5.6785, lng: -0.1716 } });
  });

  it.each(['6.6008,0.4713', '6,6008,0,4713', '6.6008 N 0.4713 E'])(
    'parses the eastern longitude in %s',
    (text) => {
      expect(parseCoordinates(text)).toEqual({ position: { lat: 6.6008, lng: 0.4713 } });
    },
  );

  it.each([
    ['', 'unreadable'],
    ['5.6785', 'unreadable'],
    ['5,6785', 'unreadable'],
    ['5.6785, -0.1716, 40', 'unreadable'],
    ['GA-005-0001', 'unreadable'],
    ['N 5.6785 W 0.1716', 'unreadable'],
    ['https://maps.app.goo.gl/x5Yz0', 'link_without_position'],
    ['51.5072, -0.1276', 'outside_ghana'],
    ['5.6785 S, 0.1716 W', 'outside_ghana'],
  ])('rejects "%s" as %s', (text, errorCode) => {
    expect(parseCoordinates(text)).toEqual({ errorCode });
  });

  it('parses formatted whole degrees', () => {
    const position = { lat: 6, lng: 0 };

    expect(parseCoordinates(formatCoordinates(position))).toEqual({ position });
  });
});

describe('parseDate', () => {
  it.each([
    '03/09/2026',
    '3/9/26',
    ' 3-9-2026 ',
    '3.9.2026',
    '3 SEPT 2026',
    '3rd September, 2026',
    '2026-09-03',
  ])('parses "%s"', (text) => {
    expect(parseDate(text)).toBe('2026-09-03');
  });

  it.each(['', '3/9', '29/02/2027', '09/28/2026', '3 Foo 2026', '3/9/1999', '3/9/202'])(
    'rejects "%s"',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('parsePercent', () => {
  it.each(['12.5', '12,5', '12.50', ' 12.5 % '])('parses "%s"', (text) => {
    expect(parsePercent(text)).toBe(12.5);
  });

  it.each(['', '-5', '12.55', '1e1', 'ten'])('rejects "%s"', (text) => {
    expect(parsePercent(text)).toBeNull();
  });
});

describe('parseAliases', () => {
  it('splits at each separator', () => {
    expect(parseAliases('Serk, Odawna;Neoplan\nCircle')).toEqual([
      'Serk',
      'Odawna',
      'Neoplan',
      'Circle',
    ]);
  });

  it('drops blank names', () => {
    expect(parseAliases(' , Serk,')).toEqual(['Serk']);
  });

  it('drops repeated names', () => {
    expect(parseAliases('Serk, Serk')).toEqual(['Serk']);
  });
});
