import type { Defect } from '@drone-pilot/domain/maintenance/defect';
import {
  describeTaskInterval,
  type MaintenanceTask,
} from '@drone-pilot/domain/maintenance/maintenance-task';
import type { ServiceEntryFields } from '@drone-pilot/domain/maintenance/service-entry';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { DateField } from '../../forms/date-field';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';

interface ServiceFormProps {
  form: ValidatedForm<ServiceEntryFields>;
  tasks: MaintenanceTask[];
  /** The result of `listClearableDefects`. */
  defects: Defect[];
}

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isMember ? [...otherIds, id] : otherIds;
}

/** Says above Save that the entry leaves the drone grounded. */
export function ServiceFormSummary({ form, defects }: Omit<ServiceFormProps, 'tasks'>): ReactNode {
  const defect = defects.find(
    ({ id, isGrounding }) => isGrounding && !form.values.defectIds.includes(id),
  );
  if (!defect) return null;
  return (
    <Text variant="label" color="warning" numberOfLines={2}>
      Stays grounded: {defect.description}
    </Text>
  );
}

export function ServiceFormFields({ form, tasks, defects }: ServiceFormProps): ReactNode {
  const { values } = form;

  function joinTaskNames(taskIds: string[]): string {
    return tasks.flatMap(({ id, name }) => (taskIds.includes(id) ? name : [])).join('\n');
  }

  /** The work follows the completed tasks until the pilot edits it. */
  function changeTaskIds(taskIds: string[]): void {
    const isSuggested = values.work === joinTaskNames(values.taskIds);
    form.updateValues(isSuggested ? { taskIds, work: joinTaskNames(taskIds) } : { taskIds });
  }

  return (
    <>
      {defects.length > 0 && (
        <Section title="Defects cleared" isPadded>
          {defects.map(({ id, description, date, isGrounding }) => (
            <SwitchField
              key={id}
              label={description}
              hint={joinDetails([formatCalendarDate(date), isGrounding && 'Grounds the drone'])}
              value={values.defectIds.includes(id)}
              onChange={(isCleared) =>
                form.updateValues({ defectIds: setMembership(values.defectIds, id, isCleared) })
              }
            />
          ))}
        </Section>
      )}
      {tasks.length > 0 && (
        <Section title="Tasks done" isPadded>
          {tasks.map((task) => (
            <SwitchField
              key={task.id}
              label={task.name}
              hint={describeTaskInterval(task)}
              value={values.taskIds.includes(task.id)}
              onChange={(isDone) => changeTaskIds(setMembership(values.taskIds, task.id, isDone))}
            />
          ))}
        </Section>
      )}
      <Section title="Service" detail={values.droneNickname} isPadded>
        <DateField label="Date" {...form.getFieldProps('date')} />
        <TextField label="Work done" multiline {...form.getFieldProps('work')} />
        <TextField
          label="Parts"
          hint="Optional"
          returnKeyType="next"
          {...form.getFieldProps('parts')}
        />
        <TextField
          label="Done by"
          autoCapitalize="words"
          returnKeyType="done"
          {...form.getFieldProps('performedBy')}
        />
      </Section>
    </>
  );
}
