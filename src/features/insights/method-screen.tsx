import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { PATTERN_DAY_COUNT } from '../../domain/insights/analyze-patterns';
import { PATTERN_DISCLAIMER } from '../../domain/insights/format-pattern';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { Footnote } from '../../ui/footnote';
import { StackScreen } from '../../ui/screen/stack-screen';
import { Text } from '../../ui/text';

const METHOD_TOPICS = [
  {
    icon: Scale,
    title: 'Two groups of days',
    text: `Your last ${PATTERN_DAY_COUNT} days are split by fluid, salt, exercise, effort, sleep, steps, skipped doses and check-in triggers. Symptoms, energy and crash days are then compared between the two groups, on this phone.`,
  },
  {
    icon: Clock,
    title: 'Up to two days later',
    text: 'A crash can arrive a day or two late, so the following two days are checked too. Exercise, effort and steps are checked only against later days, because people do more when they already feel better.',
  },
  {
    icon: Search,
    title: 'Only clear patterns',
    text: 'With so many comparisons, some would stand out by chance. A pattern shows only if it holds after allowing for that, and for weekends, slow changes and runs of hard days. Small links are often missed.',
  },
  {
    icon: Ruler,
    title: 'The likely range',
    text: 'The bars are plain averages. The range below them shows how large the difference probably is, after allowing for weekends, slow changes and runs of hard days.',
  },
  {
    icon: CalendarDays,
    title: 'Gaps are fine',
    text: 'A day you didn’t log, or a symptom you didn’t rate, is left out and never counted as zero. Today is counted once it’s over.',
  },
  {
    icon: Tag,
    title: 'Triggers on a symptom',
    text: 'These are only counted, because they say nothing about the days without that symptom. Triggers in the daily check-in are compared.',
  },
  {
    icon: Shuffle,
    title: 'What a pattern can’t tell you',
    text: 'Two things can go together because of a third one, such as an infection or a change of medication. Now and then a pattern is still chance.',
  },
];

export function MethodScreen(): ReactNode {
  return (
    <StackScreen title="How insights work">
      {METHOD_TOPICS.map(({ icon, title, text }) => (
        <Card key={title} accessible>
          <CardTitle icon={icon} title={title} color="accent" />
          <Text>{text}</Text>
        </Card>
      ))}
      <Footnote text={PATTERN_DISCLAIMER} />
    </StackScreen>
  );
}
