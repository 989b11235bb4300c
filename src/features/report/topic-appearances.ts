import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';

import { HEALTH_APPEARANCE, KIND_APPEARANCES } from '../../components/entry-appearance';
import type { ReportTopic } from '../../domain/report/report-table';
import type { IconAppearance } from '../../ui/icon-tile';

export const QUESTIONS_APPEARANCE: IconAppearance = {
  icon: MessageCircleQuestionMark,
  tone: 'accent',
};

export const TOPIC_APPEARANCES: Record<ReportTopic, IconAppearance> = {
  symptoms: KIND_APPEARANCES.symptom,
  medications: KIND_APPEARANCES.medication,
  standingTest: KIND_APPEARANCES.standingTest,
  episodes: KIND_APPEARANCES.episode,
  positions: KIND_APPEARANCES.vitals,
  intake: KIND_APPEARANCES.intake,
  importedVitals: HEALTH_APPEARANCE,
  activity: KIND_APPEARANCES.exercise,
  patterns: { icon: Lightbulb, tone: 'accent' },
  days: { icon: CalendarDays, tone: 'accent' },
  notes: KIND_APPEARANCES.note,
};
