import { Autocomplete } from '@mantine/core';

export const TimezoneField = Autocomplete.withProps({
  data: Intl.supportedValuesOf('timeZone'),
  placeholder: 'Europe/Madrid',
  limit: 6,
});
