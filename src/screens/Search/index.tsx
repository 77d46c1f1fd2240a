import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/molecules/EmptyState';
import { TextField } from '../../components/molecules/TextField';
import { TabPage } from '../../components/templates/Page';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, parseQuery } from '../../domain/search/query';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { layout } from '../../theme';
import { SearchResults } from './components/SearchResults';
import { styles } from './styles';

export function Search() {
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text);
  const query = useMemo(() => parseQuery(debouncedText), [debouncedText]);

  return (
    <TabPage title="Search">
      <View style={[layout.column, styles.field]}>
        <TextField
          label="Keyword"
          placeholder="Search all cards"
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          errorMessage={
            query.status === 'tooLong' ? `Search for ${MAX_QUERY_LENGTH} characters or fewer` : null
          }
        />
      </View>
      {query.status === 'valid' ? (
        <SearchResults terms={query.terms} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="search"
            tint="blue"
            title="Find any card"
            message={`Type at least ${MIN_QUERY_LENGTH} characters to search the front and back of every card.`}
          />
        </ScrollContent>
      )}
    </TabPage>
  );
}
