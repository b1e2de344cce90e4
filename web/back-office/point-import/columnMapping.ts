import {
  findFieldHeaders,
  POINT_CSV_FIELDS,
  pointImportQuerySchema,
  type PointCsvField,
  type PointImportInput,
} from '@cornerpost/contracts/admin';
import { schemaResolver, type FormErrors } from '@mantine/form';

/** Chooses the columns whose headers have the standard names. */
export function guessMapping(headers: string[]): PointImportInput {
  return Object.fromEntries(POINT_CSV_FIELDS.map((field) => [`${field}Column`, findFieldHeaders(headers, field)[0]]));
}

export function omitEmptyValues(mapping: PointImportInput): PointImportInput {
  return Object.fromEntries(Object.entries(mapping).filter(([, value]) => value));
}

export function validateMapping(values: PointImportInput): FormErrors {
  const mapping = omitEmptyValues(values);
  const errors = schemaResolver(pointImportQuerySchema, { sync: true })(mapping);
  const defaults: Partial<Record<PointCsvField, string>> = {
    timezone: mapping.defaultTimezone,
    hours: mapping.defaultHours,
  };
  for (const field of POINT_CSV_FIELDS) {
    if (!mapping[`${field}Column`] && !defaults[field]) {
      errors[`${field}Column`] = field in defaults ? 'Choose a column, or enter a default below' : 'Choose a column';
    }
  }
  return errors;
}
