import {
  createDefectAlert,
  type AircraftStatus,
} from '@drone-pilot/domain/maintenance/aircraft-status';
import type { Defect } from '@drone-pilot/domain/maintenance/defect';
import { describeTaskInterval } from '@drone-pilot/domain/maintenance/maintenance-task';
import { describeLastDone, type TaskStatus } from '@drone-pilot/domain/maintenance/task-status';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { AlertBadge } from './aircraft-alerts';

export interface MaintenanceActions {
  onAddTask: () => void;
  onOpenTask: (taskId: string) => void;
  onAddDefect: () => void;
  onOpenDefect: (defectId: string) => void;
}

function DefectRow({ defect, onPress }: { defect: Defect; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      title={defect.description}
      subtitle={`Since ${formatCalendarDate(defect.date)}, until a service entry clears it`}
      onPress={onPress}
    >
      <View style={[layoutStyles.wrappingRow, styles.state]}>
        <AlertBadge level={createDefectAlert(defect).level} />
      </View>
    </ListRow>
  );
}

function TaskRow({ status, onPress }: { status: TaskStatus; onPress?: () => void }): ReactNode {
  const { task, level, remainderText } = status;
  return (
    <ListRow
      title={task.name}
      subtitle={`${describeTaskInterval(task)}\n${describeLastDone(status)}`}
      onPress={onPress}
    >
      <View style={[layoutStyles.wrappingRow, styles.state]}>
        {level !== 'notDue' && <AlertBadge level={level} />}
        <Text variant="code">{remainderText}</Text>
      </View>
    </ListRow>
  );
}

interface MaintenanceSectionProps {
  status: AircraftStatus;
  /** Without them the section is read-only. */
  actions?: MaintenanceActions;
}

/** The open defects and the tasks of one aircraft. */
export function MaintenanceSection({ status, actions }: MaintenanceSectionProps): ReactNode {
  const { openDefects, taskStatuses } = status;
  if (!actions && openDefects.length + taskStatuses.length === 0) return null;
  return (
    <Section title="Maintenance">
      {openDefects.map((defect) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          onPress={actions && (() => actions.onOpenDefect(defect.id))}
        />
      ))}
      {taskStatuses.map((taskStatus) => (
        <TaskRow
          key={taskStatus.task.id}
          status={taskStatus}
          onPress={actions && (() => actions.onOpenTask(taskStatus.task.id))}
        />
      ))}
      {actions && (
        <View style={[layoutStyles.wrappingRow, styles.actions]}>
          <Button variant="plain" icon={Plus} label="Add task" onPress={actions.onAddTask} />
          <Button
            variant="plain"
            icon={TriangleAlert}
            label="Record defect"
            onPress={actions.onAddDefect}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', marginTop: 2 },
  actions: { justifyContent: 'space-evenly', gap: 0 },
});
