import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { AmountFields } from '../../components/forms/amount-fields';
import { FormScreen } from '../../components/forms/form-screen';
import { useForm } from '../../components/forms/use-form';
import { createTargetsFormValues, parseTargetsForm } from '../../domain/settings/targets-form';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/footnote';
import { SectionHeader } from '../../ui/section-header';
import { spacing } from '../../ui/tokens';

export const TargetsScreen = observer(function TargetsScreen(): ReactNode {
  const { device, settings, feedback } = useStores();
  const form = useForm({
    initialValues: createTargetsFormValues(settings.value, device.locale),
    parseValues: (values) => parseTargetsForm(values, device.locale),
    onSave: (targets) => {
      settings.updateSettings(targets);
      feedback.showSuccess('Targets and units saved');
    },
  });
  return (
    <FormScreen title="Targets and units" form={form}>
      <SectionHeader title="Daily targets" caption="optional" />
      <Card style={{ gap: spacing.xl }}>
        <AmountFields form={form} />
      </Card>
      <Footnote text="Enter the amounts that you agreed with your care team, or leave them empty. The units that you choose here are used everywhere in the app." />
    </FormScreen>
  );
});
