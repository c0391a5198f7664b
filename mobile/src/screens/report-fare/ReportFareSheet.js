import { VEHICLES } from '@trofare/common/fares.js';
import { formatAmount, parseFareAmount } from '@trofare/common/money.js';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { NoteField } from '../../components/NoteField';
import { Sheet } from '../../components/Sheet';
import { useItemSubmission } from '../../hooks/useItemSubmission';
import { useRoutes } from '../../hooks/useRoutes';
import { useScreenForm } from '../../hooks/useScreenForm';
import { VEHICLE_APPEARANCES } from '../../utils/labels';
import { AmountField } from './components/AmountField';

const VEHICLE_OPTIONS = VEHICLES.map((value) => ({ value, ...VEHICLE_APPEARANCES[value] }));

/** Takes `{ routeId }` to report a fare, or `{ report }` to edit one. */
export function ReportFareSheet({ route: { params } }) {
  const { report, routeId = report.routeId } = params;
  const route = useRoutes({ isCacheOnly: true }).routesById.get(routeId);
  const submitItem = useItemSubmission({
    kind: 'fare',
    editedId: report?.id,
    successMessage: 'Thanks. Other riders can see it now.',
  });
  const { form, submitForm, isSubmitting } = useScreenForm({
    defaultValues: {
      amountText: report ? formatAmount(report.amount) : '',
      vehicle: report?.vehicle ?? 'trotro',
      note: report?.note ?? '',
    },
    saveValues: ({ amountText, vehicle, note }) =>
      submitItem({
        routeId,
        amount: parseFareAmount(amountText).amount,
        vehicle,
        note: note.trim() || null,
      }),
  });

  return (
    <Sheet
      title="How much did you pay?"
      subtitle={route && `${route.label}, the whole trip`}
      footer={
        <Button
          label={report ? 'Save changes' : 'Send report'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AmountField control={form.control} currentFare={route?.currentFare} />
      <ChoiceField
        control={form.control}
        name="vehicle"
        label="Vehicle"
        options={VEHICLE_OPTIONS}
      />
      <NoteField control={form.control} />
    </Sheet>
  );
}
