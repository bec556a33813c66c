import { ApiError } from '../services/api/apiError';
import { createI18n, resolveLanguage } from './createI18n';
import { en } from './en';
import { createFormatters } from './formatters';
import { ko } from './ko';
import { translateError } from './translateError';

const CURRENT_TIME = Date.parse('2027-08-12T09:00:00+09:00');

function listEntries(catalog: object, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

describe('language', () => {
  it.each([
    ['system', 'en', 'en'],
    ['system', 'vi', 'ko'],
    ['system', null, 'ko'],
    ['ko', 'en', 'ko'],
  ] as const)('resolves preference %s on a %s device to %s', (preference, device, expected) => {
    expect(resolveLanguage(preference, device)).toBe(expected);
  });

  it('chooses plural forms without Intl.PluralRules, as on Hermes', () => {
    const spy = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    const labels = (['en', 'ko'] as const).flatMap((language) =>
      [1, 1204].map((count) => createI18n(language).t('units.parcelCount', { count })),
    );
    spy.mockRestore();

    expect(labels).toEqual(['1 parcel', '1,204 parcels', '1필지', '1,204필지']);
  });

  it.each([ko, en])('defines each error code in one area only', (catalog) => {
    const codes = listEntries(catalog).flatMap(
      ([key]) => key.match(/^\w+\.errors\.(.+)$/)?.[1] ?? [],
    );

    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });
});

describe('translateError', () => {
  it('translates an API error by its code', () => {
    expect(translateError(createI18n('en'), new ApiError('forbidden', 403))).toBe(
      'You are not allowed to do this. Ask your manager.',
    );
  });

  it.each([new ApiError('codeOfNewerServer'), new TypeError('x is undefined'), undefined])(
    'never shows raw text for %s',
    (error) => {
      expect(translateError(createI18n('en'), error)).toBe(
        'Something went wrong. Try again in a moment.',
      );
    },
  );
});

describe('formatters', () => {
  const formatters = createFormatters(createI18n('ko').t, () => CURRENT_TIME);

  it.each([
    ['3980.00', '1,204평'],
    ['1.65', '0평'],
    ['1.66', '1평'],
  ])('shows %s m² as %s', (areaM2, expected) => {
    expect(formatters.formatPyeong(areaM2)).toBe(expected);
  });

  it('shows hectares to one decimal place', () => {
    expect(formatters.formatHectares('3822479.20')).toBe('382.2 ha');
  });

  it.each([
    ['2027-08-11T22:42:00Z', '오늘 07:42'],
    ['2027-08-11T14:20:00+09:00', '어제 14:20'],
    ['2027-08-09T14:20:00+09:00', '8.9 14:20'],
  ])('shows %s as %s', (time, expected) => {
    expect(formatters.formatDateTime(time)).toBe(expected);
  });
});
