import { useRouter } from 'expo-router';

import { getEntryDate, type Entry, type EntryKind } from '../domain/entries/entry';
import { useStores } from '../stores/store-context';

interface EntryNavigation {
  openNewEntry: (kind: EntryKind) => void;
  openEntry: (entry: Entry) => void;
}

/** Opens the screen or the sheet form that belongs to an entry kind. */
export function useEntryNavigation(): EntryNavigation {
  const router = useRouter();
  const { entrySheet } = useStores();

  function openNewEntry(kind: EntryKind): void {
    if (kind === 'standingTest') router.navigate('/standing-test');
    else if (kind === 'dailyCheckIn') router.navigate('/check-in');
    else entrySheet.openSheet({ kind });
  }

  function openEntry(entry: Entry): void {
    const date = getEntryDate(entry);
    if (entry.kind === 'standingTest') {
      router.navigate({ pathname: '/standing-test/result', params: { date, id: entry.id } });
    } else if (entry.kind === 'dailyCheckIn') {
      router.navigate({ pathname: '/check-in', params: { date } });
    } else {
      entrySheet.openSheet({ kind: entry.kind, entry });
    }
  }

  return { openNewEntry, openEntry };
}
