import { zodResolver } from '@hookform/resolvers/zod';
import { PlanForm, type Plan } from '@pgc/shared';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import {
  confirm,
  DateTimeField,
  dayAndTime,
  Field,
  FormScreen,
  useNow,
  type Save,
} from '../../components';

type PlanValues = z.output<typeof PlanForm>;

interface PlanFormScreenProps {
  title: string;
  submitLabel: string;
  plan?: Plan;
  onSubmit: Save<PlanValues>;
}

export function PlanFormScreen({ plan, ...screen }: PlanFormScreenProps) {
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(PlanForm),
    defaultValues: {
      title: plan?.title ?? '',
      starts_at: plan?.starts_at ?? '',
      ends_at: plan?.ends_at ?? null,
      location: plan?.location ?? '',
      note: plan?.note ?? '',
    },
  });
  const { control } = form;

  const confirmIfPast = ({ starts_at: start }: PlanValues) =>
    Date.parse(start) >= now ||
    start === plan?.starts_at ||
    confirm({
      title: 'Is this plan in the past?',
      message: `Its start has gone by: ${dayAndTime(start, now)}.`,
      action: 'Keep this time',
      cancel: 'Change the time',
    });

  return (
    <FormScreen {...screen} form={form} resumable confirmSubmit={confirmIfPast}>
      <Field control={control} name="title" label="Title" placeholder="sunday lunch" />
      <DateTimeField control={control} name="starts_at" label="Starts" />
      <DateTimeField control={control} name="ends_at" label="Ends" hint="Optional" optional />
      <Field control={control} name="location" label="Location" placeholder="optional" />
      <Field control={control} name="note" label="Note" placeholder="optional" multiline />
    </FormScreen>
  );
}
