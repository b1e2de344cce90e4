import { formatAddress, MAX_NAME_LENGTH, type Page } from '@cornerpost/contracts';
import { Combobox, Input, InputBase, Text, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { TitleCell } from '../components/DataTable';
import { SEARCH_DEBOUNCE_MS } from '../components/Filters';
import { useApiQuery } from '../hooks/useApi';
import { getErrorText } from '../lib/errorText';

const MAX_OPTION_COUNT = 20;

interface DirectoryEntry {
  id: string;
  name: string;
  address?: string;
  city?: string;
}

interface DirectorySelectProps {
  label: string;
  apiPath: '/admin/points' | '/admin/merchants';
  value?: string | null;
  error?: ReactNode;
  onChange: (id: string) => void;
}

function EntryName({ apiPath }: { apiPath: string }): ReactNode {
  const { data: entry } = useApiQuery<DirectoryEntry>(apiPath);
  return (
    <Text span inherit truncate display="block">
      {entry?.name ?? '…'}
    </Text>
  );
}

/** Chooses a point or a merchant by searching on the server. */
export function DirectorySelect({ label, apiPath, value, error, onChange }: DirectorySelectProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const query = useApiQuery<Page<DirectoryEntry>>(apiPath, { search, limit: MAX_OPTION_COUNT });
  const combobox = useCombobox({
    onDropdownOpen: () => combobox.focusSearchInput(),
    onDropdownClose: () => combobox.focusTarget(),
  });

  function chooseOption(id: string): void {
    onChange(id);
    combobox.closeDropdown();
  }

  return (
    <Combobox store={combobox} onOptionSubmit={chooseOption}>
      <Combobox.Target targetType="button">
        <InputBase
          component="button"
          type="button"
          label={label}
          error={error}
          pointer
          rightSection={<Combobox.Chevron />}
          rightSectionPointerEvents="none"
          onClick={() => combobox.toggleDropdown()}
        >
          {value ? <EntryName apiPath={`${apiPath}/${value}`} /> : <Input.Placeholder>Choose…</Input.Placeholder>}
        </InputBase>
      </Combobox.Target>
      <Combobox.Dropdown>
        {/* The data attribute makes Escape close this list without closing the dialog around it. */}
        <Combobox.Search
          aria-label="Search by name"
          placeholder="Search by name"
          maxLength={MAX_NAME_LENGTH}
          data-mantine-stop-propagation
          value={searchText}
          onChange={(event) => setSearchText(event.currentTarget.value)}
        />
        <Combobox.Options aria-label="Matches" mah={190} style={{ overflowY: 'auto' }}>
          {query.data?.items.map(({ id, name, address, city }) => (
            <Combobox.Option key={id} value={id}>
              <TitleCell title={name} subtitle={address && city && formatAddress({ address, city })} />
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {query.data?.items.length === 0 && <Combobox.Empty>No matches</Combobox.Empty>}
        {query.error && <Combobox.Empty>{getErrorText(query.error)}</Combobox.Empty>}
      </Combobox.Dropdown>
    </Combobox>
  );
}
