import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatTime } from '../../domain/locale/format-date';
import type { DueDose } from '../../stores/dose-store';
import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';
import { Footnote } from '../../ui/footnote';
import { useSheet } from '../../ui/sheet/sheet-context';

/** Says whether a new medication entry logs `dose` or is an extra one. */
export const DueDoseNote = observer(function DueDoseNote({ dose }: { dose: DueDose }): ReactNode {
  const { device, doses, entrySheet } = useStores();
  const { requestClose } = useSheet();
  const { entry } = dose;
  const timeText = formatTime(dose.time, device.locale);

  function editEntry(): void {
    requestClose();
    entrySheet.openSheet({ kind: 'medication', entry });
  }

  if (!entry) return <Footnote text={`This logs your ${timeText} dose.`} />;
  return (
    <Banner
      icon={CircleCheck}
      title={`Your ${timeText} dose is already logged`}
      message={doses.formatOutcome(entry)}
      action={{ title: 'Edit that entry', onPress: editEntry }}
    />
  );
});
