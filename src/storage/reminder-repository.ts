import type { JsonStorage } from './json-storage';
import { createListRepository, type Repository } from './repository';
import { reminderSchema, type Reminder } from '../domain/reminders/reminder';

export function createReminderRepository(storage: JsonStorage): Repository<readonly Reminder[]> {
  return createListRepository(storage, 'reminders', reminderSchema);
}
