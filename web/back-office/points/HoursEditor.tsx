import { MAX_PERIODS_PER_DAY, WEEKDAY_NAMES, WEEKDAYS, type OpeningPeriod, type Weekday } from '@cornerpost/contracts';
import type { NewPoint, PointFormValues } from '@cornerpost/contracts/admin';
import { ActionIcon, Group, Stack, Switch, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode, SyntheticEvent } from 'react';
import { SmallButton } from '../components/Buttons';
import { Icon } from '../components/Icon';
import { Panel } from '../components/Panel';

interface FormProps {
  form: UseFormReturnType<PointFormValues, NewPoint>;
}

export const DEFAULT_PERIOD: OpeningPeriod = { opensAt: '09:00', closesAt: '20:00' };
const ALL_DAY_PERIOD: OpeningPeriod = { opensAt: '00:00', closesAt: '24:00' };

/** Completes 9, 930 or 9.30 to HH:mm. Other text stays, for validation to reject. */
function completeTime(text: string): string {
  const [, hour, minute = '00'] = /^(\d{1,2}?)(?:[:.h]?(\d{2}))?$/.exec(text.trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : text;
}

function TimeField({ form, path, label }: FormProps & { path: string; label: string }): ReactNode {
  function completeField({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    form.setFieldValue(path, completeTime(currentTarget.value));
  }

  return (
    <TextInput
      aria-label={label}
      placeholder="HH:MM"
      w={92}
      styles={{ input: { textAlign: 'center' } }}
      {...form.getInputProps(path)}
      onBlur={completeField}
      onKeyDown={(event) => event.key === 'Enter' && completeField(event)}
    />
  );
}

function DayEditor({ form, weekday }: FormProps & { weekday: Weekday }): ReactNode {
  const path = `hours.${weekday}`;
  const periods = form.values.hours[weekday];
  const dayName = WEEKDAY_NAMES[weekday];

  return (
    <Group align="start" role="group" aria-label={`${dayName} hours`}>
      <Switch
        label={dayName}
        w={140}
        my={12}
        checked={periods.length > 0}
        onChange={(event) => form.setFieldValue(path, event.currentTarget.checked ? [DEFAULT_PERIOD] : [])}
      />
      <Stack gap={8} flex={1}>
        {periods.length === 0 && (
          <Text fz="sm" c="dimmed" lh="44px">
            Closed
          </Text>
        )}
        {periods.map((_, index) => (
          <Group key={index} gap={8} align="start" wrap="nowrap">
            <TimeField form={form} path={`${path}.${index}.opensAt`} label={`${dayName} opens`} />
            <Text fz="sm" c="dimmed" lh="44px">
              to
            </Text>
            <TimeField form={form} path={`${path}.${index}.closesAt`} label={`${dayName} closes`} />
            {index === 0 ? (
              <ActionIcon
                mt={4}
                aria-label={`Add hours on ${dayName}`}
                disabled={periods.length >= MAX_PERIODS_PER_DAY}
                onClick={() => form.insertListItem(path, { opensAt: '', closesAt: '' })}
              >
                <Icon name="add" />
              </ActionIcon>
            ) : (
              <ActionIcon
                mt={4}
                aria-label={`Remove these hours on ${dayName}`}
                onClick={() => form.removeListItem(path, index)}
              >
                <Icon name="close" />
              </ActionIcon>
            )}
          </Group>
        ))}
      </Stack>
    </Group>
  );
}

export function HoursEditor({ form }: FormProps): ReactNode {
  function setPeriods(weekdays: readonly Weekday[], periods: OpeningPeriod[]): void {
    for (const weekday of weekdays) {
      form.setFieldValue(`hours.${weekday}`, periods);
    }
  }

  const shortcuts = (
    <>
      <SmallButton onClick={() => setPeriods(['tue', 'wed', 'thu', 'fri'], form.values.hours.mon)}>
        Copy Monday to Tue–Fri
      </SmallButton>
      <SmallButton onClick={() => setPeriods(WEEKDAYS, [ALL_DAY_PERIOD])}>Always open</SmallButton>
    </>
  );
  return (
    <Panel title="Opening hours" actions={shortcuts}>
      <Stack gap={8}>
        {WEEKDAYS.map((weekday) => (
          <DayEditor key={weekday} form={form} weekday={weekday} />
        ))}
        <Text fz="xs" c="dimmed">
          Hours can run past midnight, like 19:00 to 02:00.
        </Text>
      </Stack>
    </Panel>
  );
}
