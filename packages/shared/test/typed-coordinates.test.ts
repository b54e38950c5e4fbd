import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseTypedCoordinates, parseTypedDegrees } from '../src/rules/typed-coordinates.ts';

const MANCHESTER = { lat: expect.closeTo(53.4808, 4), lng: expect.closeTo(-2.2426, 4) };

describe('parseTypedCoordinates', () => {
  it.each([
    '53.4808, -2.2426',
    '53.4808,-2.2426',
    ' 53.4808\t-2.2426\n',
    '(53.4808, -2.2426)',
    '+53.4808 / −2.2426',
    'Lat: 53.4808, Long: -2.2426',
    'longitude=-2.2426 latitude=53.4808',
  ])('reads the decimal degrees %j', (input) => {
    expect(parseTypedCoordinates(input)).toEqual(MANCHESTER);
  });

  it.each(['53,4808 -2,2426', '53,4808; -2,2426', '53,4808, -2,2426', '53,4808,-2,2426'])(
    'reads the decimal commas of %j',
    (input) => {
      expect(parseTypedCoordinates(input)).toEqual(MANCHESTER);
    },
  );

  it.each(['53.4808° N, 2.2426° W', 'N53.4808 W2.2426', '53,4808 n 2,2426 w', '2.2426 W 53.4808 N'])(
    'reads the hemisphere letters of %j',
    (input) => {
      expect(parseTypedCoordinates(input)).toEqual(MANCHESTER);
    },
  );

  it.each([
    `53°28'50.9"N 2°14'33.4"W`,
    '53° 28′ 50,9″ N, 2° 14′ 33,4″ W',
    '53º28’50.9”N 2º14’33.4”W',
    '53 28 50.9 N 2 14 33.4 W',
    "N 53° 28.848' W 002° 14.556'",
    '53 28.848, -2 14.556',
  ])('reads the minutes and seconds of %j', (input) => {
    expect(parseTypedCoordinates(input)).toEqual(MANCHESTER);
  });

  it.each([
    'https://www.google.com/maps/@53.4808,-2.2426,17z',
    'https://www.google.com/maps/search/?api=1&query=53.4808%2C-2.2426',
    'https://www.google.com/maps/search/53.4808,+-2.2426?entry=tts',
    'Gate B: https://maps.google.com/?q=53.4808,-2.2426',
    'https://maps.apple.com/?ll=53.4808,-2.2426&q=Dropped%20Pin',
    'https://www.openstreetmap.org/#map=17/53.4808/-2.2426',
    'geo:53.4808,-2.2426?z=17',
    'geo:0,0?q=53.4808,-2.2426(Site)',
  ])('reads the link %j', (input) => {
    expect(parseTypedCoordinates(input)).toEqual(MANCHESTER);
  });

  it.each([
    'https://www.google.com/maps/place/Quay/@53.5,-2.3,14z/data=!4m6!3m5!8m2!3d53.4808!4d-2.2426',
    'https://www.openstreetmap.org/?mlat=53.4808&mlon=-2.2426#map=12/53.5/-2.3',
  ])("prefers the marker to the map's centre in %j", (input) => {
    expect(parseTypedCoordinates(input)).toEqual(MANCHESTER);
  });

  it.each([
    ['nothing', ''],
    ['an address', '14 Quay Road'],
    ['one number', '53.4808'],
    ['one number with a decimal comma', '53,48'],
    ['one angle with seconds', '53 28 50.9 N'],
    ['a pair that can be split in two ways', '53,5,2'],
    ['a latitude above 90', '153.4808, -2.2426'],
    ['a longitude below -180', '53.4808, -182.2426'],
    ['60 minutes or more', `53°68'50.9"N 2°14'33.4"W`],
    ['two latitudes', '53.4808 N, 2.2426 S'],
    ['a sign together with a letter', '53.4808 N, -2.2426 W'],
    ['a short link', 'https://maps.app.goo.gl/Ab12Cd34'],
    ['a link to an address', 'geo:0,0?q=14+Quay+Road'],
  ])('refuses %s', (_description, input) => {
    expect(parseTypedCoordinates(input)).toBeNull();
  });

  it('reads the output of formatCoordinates', () => {
    const coordinates = { lat: -33.86882, lng: 151.20929 };

    expect(parseTypedCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
  });
});

describe('parseTypedDegrees', () => {
  it('keeps the sign of an angle below one degree', () => {
    expect(parseTypedDegrees("-0° 30'", 'lng')).toBe(-0.5);
  });

  it('reads three digits after a comma as decimals', () => {
    expect(parseTypedDegrees('53,480', 'lat')).toBe(53.48);
  });

  it('refuses the letter of the other axis', () => {
    expect(parseTypedDegrees('53.48 E', 'lat')).toBeNull();
  });
});
