import { MAX_NAME_LENGTH, PALETTE } from '@cornerpost/contracts';
import { Button, Chip, Group, Kbd, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback, useHotkeys } from '@mantine/hooks';
import { useEffect, useRef, type ReactNode } from 'react';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { Icon } from './Icon';

export const SEARCH_DEBOUNCE_MS = 250;

export const ACTIVE_FILTER_LABELS = { active: 'Active', inactive: 'Inactive' };

/** Edits the `search` filter. The / key focuses it. */
export function SearchFilter({ placeholder }: { placeholder: string }): ReactNode {
  const [{ search = '' }, updateFilters] = useUrlFilters();
  const inputRef = useRef<HTMLInputElement>(null);
  const applySearch = useDebouncedCallback((text: string) => updateFilters({ search: text }), SEARCH_DEBOUNCE_MS);
  useHotkeys([['/', () => inputRef.current?.select()]]);

  // The field follows the URL, except while the admin is typing ahead of it.
  useEffect(() => {
    if (inputRef.current && inputRef.current !== document.activeElement) {
      inputRef.current.value = search;
    }
  }, [search]);

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label="Search"
      placeholder={placeholder}
      maxLength={MAX_NAME_LENGTH}
      leftSection={<Icon name="search" />}
      leftSectionWidth={44}
      rightSection={
        <Kbd size="xs" aria-hidden>
          /
        </Kbd>
      }
      flex="1 1 22rem"
      onChange={(event) => applySearch(event.currentTarget.value)}
    />
  );
}

interface ChoiceFilterProps {
  name: string;
  /** The text for each value of the filter. */
  labels: Record<string, string>;
}

export function SelectFilter({ name, labels, allLabel }: ChoiceFilterProps & { allLabel: string }): ReactNode {
  const [filters, updateFilters] = useUrlFilters();
  const options = Object.entries({ '': allLabel, ...labels }).map(([value, label]) => ({ value, label }));
  return (
    <NativeSelect
      aria-label={`Filter by ${name}`}
      miw={200}
      data={options}
      value={filters[name] ?? ''}
      onChange={(event) => updateFilters({ [name]: event.currentTarget.value })}
    />
  );
}

export function ChipFilter({ name, labels }: ChoiceFilterProps): ReactNode {
  const [filters, updateFilters] = useUrlFilters();
  return (
    <Chip.Group multiple={false} value={filters[name] ?? ''} onChange={(value) => updateFilters({ [name]: value })}>
      <Group role="radiogroup" aria-label={`Filter by ${name}`} gap={8}>
        {Object.entries({ '': 'All', ...labels }).map(([value, label]) => (
          <Chip key={value} name={name} value={value}>
            {label}
          </Chip>
        ))}
      </Group>
    </Chip.Group>
  );
}

/** Shows a filter that a link from another page has set, and removes it when pressed. */
export function LinkedFilter({ name, label }: { name: string; label: string }): ReactNode {
  const [filters, updateFilters] = useUrlFilters();
  return (
    filters[name] && (
      <Button
        variant="light"
        color={PALETTE.selection}
        radius={12}
        maw={320}
        aria-label={`Remove filter: ${label}`}
        rightSection={<Icon name="close" size={18} />}
        onClick={() => updateFilters({ [name]: '' })}
      >
        {label}
      </Button>
    )
  );
}
