import { action, makeObservable, observableRef, observableStruct } from 'mobx';

import type { Locale } from '../domain/locale/locale';
import { MS_PER_MINUTE } from '../domain/time/duration';
import type { LocalDate } from '../domain/time/local-date';
import {
  getLocalDate,
  toUtcTimestamp,
  toZonedTimestamp,
  type ZonedTimestamp,
} from '../domain/time/zoned-timestamp';
import type { Services } from '../services/services';

/** The device's date, time zone and locale, refreshed each minute and on return to the foreground. */
export class DeviceStore {
  today: LocalDate;
  timeZone: string;
  locale: Locale;
  /** The time of the last refresh. Observe it to re-render once a minute. */
  lastTickMs: number;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Pick<Services, 'clock' | 'locale'>) {
    this.today = getLocalDate(this.getZonedNow());
    this.timeZone = services.clock.getTimeZone();
    this.locale = services.locale.getLocale();
    this.lastTickMs = services.clock.getEpochMs();
    makeObservable(this, {
      today: observableRef,
      timeZone: observableRef,
      locale: observableStruct,
      lastTickMs: observableRef,
      refreshState: action,
    });
  }

  getZonedNow(): ZonedTimestamp {
    const { clock } = this.services;
    return toZonedTimestamp(clock.getEpochMs(), clock.getTimeZone());
  }

  getUtcNow(): string {
    return toUtcTimestamp(this.services.clock.getEpochMs());
  }

  refreshState(): void {
    this.today = getLocalDate(this.getZonedNow());
    this.timeZone = this.services.clock.getTimeZone();
    this.locale = this.services.locale.getLocale();
    this.lastTickMs = this.services.clock.getEpochMs();

    clearTimeout(this.tickTimer);
    const delayMs = MS_PER_MINUTE - (this.lastTickMs % MS_PER_MINUTE);
    this.tickTimer = setTimeout(() => this.refreshState(), delayMs);
  }

  dispose(): void {
    clearTimeout(this.tickTimer);
  }
}
