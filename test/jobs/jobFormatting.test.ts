import { formatCompanyAndLocation, formatJobLocation, formatPay } from '../../src/utils/jobFormatting';

describe('formatPay', () => {
  it.each([
    ['£38–42k a year', 38_000, 42_000, 'GBP', 'year'],
    ['£38.5–42k a year', 38_500, 42_000, 'GBP', 'year'],
    ['JPY 4.25–5m a year', 4_250_000, 5_000_000, 'JPY', 'year'],
    ['₹800–1,200k a year', 800_000, 1_200_000, 'INR', 'year'],
    ['€1,800–2,100 a month', 1_800, 2_100, 'EUR', 'month'],
    ['PKR 80,000 a month', 80_000, 80_000, 'PKR', 'month'],
    ['$22.50–30 an hour', 22.5, 30, 'USD', 'hour'],
    ['From CAD 900 a week', 900, null, 'CAD', 'week'],
    ['Up to £150 a day', null, 150, 'GBP', 'day'],
    ['Up to £30,000 a year', 0, 30_000, 'GBP', 'year'],
  ] as const)('returns "%s"', (expected, minimum, maximum, currency, period) => {
    expect(formatPay({ minimum, maximum, currency, period })).toBe(expected);
  });

  it('does not round amounts to shorten them', () => {
    expect(formatPay({ minimum: 38_250, maximum: 41_999, currency: 'GBP', period: 'year' })).toBe(
      '£38,250–41,999 a year',
    );
  });

  it('returns undefined without an amount', () => {
    expect(formatPay({ currency: 'GBP', period: 'year' })).toBeUndefined();
  });
});

describe('formatJobLocation', () => {
  it.each([
    ['London, United Kingdom', 'London, UK'],
    ['London, Ontario, CAN', 'London, Ontario, CAN'],
    ['New York, London, Singapore', 'New York, London, Singapore'],
    ['Dallas, TX; Austin, TX', 'Dallas, TX +1\u00a0more'],
    ['Shanghai · Beijing · HK', 'Shanghai +2\u00a0more'],
    ['Paris | Lyon; Paris | Lyon;', 'Paris +1\u00a0more'],
  ])('formats "%s" as "%s"', (location, expected) => {
    expect(formatJobLocation(location)).toBe(expected);
  });
});

describe('formatCompanyAndLocation', () => {
  it('omits an empty location', () => {
    expect(formatCompanyAndLocation({ company: 'Fernway', location: ' ' })).toBe('Fernway');
  });
});
