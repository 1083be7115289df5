import { z } from 'zod';

// ISO 8601 allows year 0000, offsets up to 23:59 and fractions of any length; PostgreSQL rejects them.
const SUPPORTED_YEAR_PATTERN = /^[12]/;
const SUPPORTED_OFFSET_PATTERN = /(Z|[+-](0\d|1[0-5]):\d\d)$/;
const MAX_TIMESTAMP_LENGTH = '2027-01-10T12:00:00.123456789+01:00'.length;

export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(MAX_TIMESTAMP_LENGTH)
  .regex(SUPPORTED_YEAR_PATTERN)
  .regex(SUPPORTED_OFFSET_PATTERN);
