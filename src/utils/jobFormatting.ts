export const JOB_KIND_LABELS = { job: 'Job', internship: 'Internship' } as const;

export const WORK_MODE_LABELS = { on_site: 'On site', hybrid: 'Hybrid', remote: 'Remote' } as const;

export const VISA_SPONSORSHIP_LABEL = 'Sponsors visas';

const PAY_PERIOD_LABELS = { hour: 'an hour', day: 'a day', week: 'a week', month: 'a month', year: 'a year' };

const CURRENCY_SYMBOLS: Record<string, string | undefined> = { GBP: '£', EUR: '€', USD: '$', INR: '₹' };

// Hermes has no compact notation on iOS. Amounts must be multiples of `step`, so that none is rounded.
const COMPACT_UNITS = [
  { suffix: 'm', divisor: 1_000_000, threshold: 1_000_000, step: 10_000 },
  { suffix: 'k', divisor: 1_000, threshold: 10_000, step: 100 },
];

const DECIMAL_FORMAT = new Intl.NumberFormat('en-GB');
const TWO_DECIMAL_FORMAT = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

// A comma is not a separator, because it usually introduces a region or a country.
const LOCATION_SEPARATOR = /[;|·•\n]| \/ /;

interface Pay {
  minimum?: number | null;
  maximum?: number | null;
  currency: string;
  period: keyof typeof PAY_PERIOD_LABELS;
}

function formatAmount(amount: number): string {
  return (Number.isInteger(amount) ? DECIMAL_FORMAT : TWO_DECIMAL_FORMAT).format(amount);
}

function formatAmountRange(minimum: number, maximum: number): string {
  if (minimum === maximum) return formatAmount(minimum);

  const amounts = [minimum, maximum];
  const unit = COMPACT_UNITS.find(({ threshold, step }) =>
    amounts.every((amount) => amount >= threshold && amount % step === 0),
  );
  if (!unit) return amounts.map(formatAmount).join('–');
  return amounts.map((amount) => DECIMAL_FORMAT.format(amount / unit.divisor)).join('–') + unit.suffix;
}

/** Returns "£38–42k a year" or "PKR 80,000 a month", or undefined when `salary` states no amount. */
export function formatPay(salary: Pay | null): string | undefined {
  if (salary === null) return undefined;

  const { minimum, maximum } = salary;
  const currency = CURRENCY_SYMBOLS[salary.currency] ?? `${salary.currency} `;
  const period = PAY_PERIOD_LABELS[salary.period];

  if (minimum && maximum) return `${currency}${formatAmountRange(minimum, maximum)} ${period}`;
  if (minimum) return `From ${currency}${formatAmount(minimum)} ${period}`;
  if (maximum) return `Up to ${currency}${formatAmount(maximum)} ${period}`;
  return undefined;
}

/** Returns the distinct locations in a job's `location` text. */
export function splitJobLocations(location: string): string[] {
  const locations = location.split(LOCATION_SEPARATOR).map((part) => part.trim());
  return [...new Set(locations)].filter((part) => part !== '');
}

/** Returns "London, UK +2 more", or undefined when `location` is empty. */
export function formatJobLocation(location: string): string | undefined {
  const [firstLocation, ...otherLocations] = splitJobLocations(location);
  if (firstLocation === undefined) return undefined;

  const shortLocation = firstLocation
    .replace(/, United Kingdom$/, ', UK')
    .replace(/, United States( of America)?$/, ', US');
  return otherLocations.length === 0 ? shortLocation : `${shortLocation} +${otherLocations.length}\u00a0more`;
}

/** Returns "Halden Capital · London, UK". */
export function formatCompanyAndLocation(job: { company: string; location: string }): string {
  return [job.company, formatJobLocation(job.location)].filter(Boolean).join(' · ');
}
