import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../ui/theme';
import { SearchInput } from '../search/search-input';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <SearchInput
        aria-label="Search flights"
        placeholder="Search flights"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
      />
    </View>
  );
}
