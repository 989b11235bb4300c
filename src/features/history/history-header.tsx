import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CalendarButton } from './calendar-button';
import { DateFilter } from './date-filter';
import { KindFilter } from './kind-filter';
import { SymptomFilter } from './symptom-filter';
import { useStores } from '../../stores/store-context';
import { InputBox } from '../../ui/fields/input-box';
import { IconButton } from '../../ui/icon-button';
import { TabHeader } from '../../ui/screen/tab-header';
import { spacing } from '../../ui/tokens';

export const HistoryHeader = observer(function HistoryHeader(): ReactNode {
  const { history } = useStores();
  const { searchText } = history.filter;
  const [isSearchOpen, setIsSearchOpen] = useState(searchText !== '');

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    if (searchText !== '') history.updateFilter({ searchText: '' });
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleAndSearch}>
        <TabHeader
          title="History"
          actions={
            <>
              <IconButton
                label={isSearchOpen ? 'Close search' : 'Search'}
                icon={isSearchOpen ? X : Search}
                onPress={toggleSearch}
              />
              <CalendarButton />
            </>
          }
        />
        {isSearchOpen && (
          <InputBox
            label="Search entries"
            placeholder="Search entries"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={(text) => history.updateFilter({ searchText: text })}
          />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        <KindFilter />
        <SymptomFilter />
        <DateFilter />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  titleAndSearch: { gap: spacing.md, paddingHorizontal: spacing.lg },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
