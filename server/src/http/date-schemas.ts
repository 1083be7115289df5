import { z } from 'zod';

// ISO 8601 allows year 0000 and offsets up to 23:59, which PostgreSQL rejects. The API takes years 1000 to 2999.
const SUPPORTED_YEAR_PATTERN = /^[12]/;
const SUPPORTED_OFFSET_PATTERN = /(Z|[+-](0\d|1[0-5]):\d\d)$/;

export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR_PATTERN)
  .regex(SUPPORTED_OFFSET_PATTERN);
