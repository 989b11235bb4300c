import { action, compareStructural, makeObservable, observableRef } from 'mobx';

import type { Entry } from '../domain/entries/entry';

/** Standing tests and check-ins have their own screens. */
export type SheetEntry = Exclude<Entry, { kind: 'standingTest' | 'dailyCheckIn' }>;

export interface EntrySheetRequest {
  kind: SheetEntry['kind'];
  /** The entry to edit. Absent for a new entry. */
  entry?: SheetEntry;
  /** The medication to preselect in a new medication entry. */
  medicationId?: string;
  /** The symptom to preselect in a new symptom entry. */
  symptomId?: string;
  /** Opens a new vitals entry at its HRV and VO2 max fields. */
  isWearableReading?: boolean;
}

interface OpenSheet {
  key: number;
  request: EntrySheetRequest;
}

/** A request that arrives while a form is open stacks above it, so no typed value is lost. */
export class EntrySheetStore {
  openSheets: readonly OpenSheet[] = [];
  private nextKey = 0;

  constructor() {
    makeObservable(this, { openSheets: observableRef, openSheet: action, removeSheet: action });
  }

  openSheet(request: EntrySheetRequest): void {
    if (compareStructural(this.openSheets.at(-1)?.request, request)) return;
    this.openSheets = [...this.openSheets, { key: this.nextKey++, request }];
  }

  removeSheet(key: number): void {
    this.openSheets = this.openSheets.filter((sheet) => sheet.key !== key);
  }
}
