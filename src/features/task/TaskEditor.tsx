import { useState, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field, Problem } from '@/components/Field';
import { MenuRow } from '@/components/MenuRow';
import { Page } from '@/components/Page';
import { skipAction } from '@/components/rows/CheckRow';
import { Section } from '@/components/Section';
import { useSheet } from '@/components/sheetContext';
import { TitleBar } from '@/components/TitleBar';
import { Type } from '@/components/Type';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { WeekdayChips } from '@/components/WeekdayChips';
import type { Task } from '@/domain/records';
import { changesBetween, type Scope, type TaskForm } from '@/domain/repeats';
import { HABIT_NAME_LIMIT, LIST_NAME_LIMIT, TEXT_LIMIT } from '@/domain/text';
import { useTextDraft } from '@/hooks/useTextDraft';
import { commonWords } from '@/i18n/common';
import { dayName, shortDate } from '@/i18n/dates';
import { habitWords } from '@/i18n/progress';
import { listWords } from '@/i18n/settings';
import { taskWords, weekWords } from '@/i18n/week';
import { addHabit, blankHabit } from '@/state/habitActions';
import { addList } from '@/state/listActions';
import { usePlanner } from '@/state/plannerStore';
import { useViewOnly } from '@/state/proStore';
import { removeTask, saveTask, setTaskStatus, taskForm, taskRepeats } from '@/state/taskActions';
import { useToday } from '@/state/todayStore';

import { Picker } from './Picker';
import { changeScopeSheet, deleteScopeSheet } from './scopeSheets';
import { useMoveSheet } from './useMoveSheet';

export function TaskEditor({ task }: { task: Task }): ReactNode {
  const present = useSheet();
  const offerMove = useMoveSheet();
  const isViewOnly = useViewOnly();
  const today = useToday((state) => state.date);
  const { lists, habits, settings } = usePlanner();

  const saved = taskForm(task);
  const text = useTextDraft(saved.text, TEXT_LIMIT);
  const [picked, setPicked] = useState<Partial<TaskForm>>({});
  const pick = (change: Partial<TaskForm>): void => setPicked((last) => ({ ...last, ...change }));
  const form = { ...saved, ...picked, text: text.text };
  const changed = changesBetween(saved, form);
  const hasChanges = changed.wording || changed.days || changed.habit;
  const habitLacksDays = changed.habit && form.habitId !== null && form.weekdays.length === 0;
  const leave = useLeaveGuard(hasChanges, save);
  // Skip and Move act at once, and stay here only for edits that still need saving.
  const leaveIfSaved = (): void => void (hasChanges || leave());

  function save(): void {
    if (text.validated() === null || habitLacksDays) return;
    const finish = (scope: Scope): void => {
      saveTask(task.id, form, scope);
      leave();
    };
    if (taskRepeats(task) && (changed.wording || changed.days))
      present(changeScopeSheet(task, form, changed, today, finish));
    else finish('only');
  }

  function remove(): void {
    const finish = (scope: Scope): void => {
      removeTask(task.id, scope);
      leave();
    };
    if (taskRepeats(task)) present(deleteScopeSheet(task, today, finish));
    else finish('only');
  }

  const skip = skipAction({
    status: task.status,
    setStatus(status) {
      setTaskStatus(task.id, status);
      leaveIfSaved();
    },
  });
  const toggleWeekday = (weekday: number): void =>
    pick({
      weekdays: form.weekdays.includes(weekday)
        ? form.weekdays.filter((day) => day !== weekday)
        : [...form.weekdays, weekday].sort(),
    });

  return (
    <Page>
      <TitleBar title={taskWords.title}>
        {!isViewOnly && <Button label={commonWords.save} look="solid" onPress={save} />}
      </TitleBar>
      <Section title={taskWords.text}>
        {isViewOnly ? (
          <Card>
            <Type>{task.text}</Type>
          </Card>
        ) : (
          <Field {...text.field} label={taskWords.text} multiline onSubmitEditing={save} />
        )}
        <Card holdsRows>
          <MenuRow
            label={taskWords.day}
            value={`${dayName(task.date, today)}, ${shortDate(task.date, today)}`}
            onPress={isViewOnly ? undefined : () => offerMove(task)}
          />
          <Picker
            label={taskWords.list}
            options={lists}
            selectedId={form.listId}
            onPick={(listId) => listId !== null && pick({ listId })}
            creation={{ label: taskWords.newList, fieldLabel: listWords.name, limit: LIST_NAME_LIMIT, create: addList }}
          />
        </Card>
      </Section>
      <Section title={taskWords.repeat}>
        <WeekdayChips
          isMultiple
          label={taskWords.repeat}
          weekStart={settings.weekStart}
          selected={form.weekdays}
          disabled={isViewOnly}
          onPick={toggleWeekday}
        />
        <Card holdsRows>
          <Picker
            label={taskWords.habit}
            options={[
              { id: null, name: taskWords.noHabit },
              ...habits.filter(({ id, archived }) => !archived || id === saved.habitId),
            ]}
            selectedId={form.habitId}
            onPick={(habitId) => pick({ habitId })}
            creation={{
              label: taskWords.newHabit,
              fieldLabel: habitWords.name,
              limit: HABIT_NAME_LIMIT,
              create: (name) => addHabit({ ...blankHabit(), name }),
            }}
          />
        </Card>
        <Problem text={habitLacksDays ? taskWords.habitNeedsDays : null} />
      </Section>
      {!isViewOnly && (
        <ButtonRow>
          <Button label={skip.label} onPress={skip.run} />
          <Button label={weekWords.move} onPress={() => offerMove(task, leaveIfSaved)} />
          <Button label={commonWords.delete} look="danger" onPress={remove} />
        </ButtonRow>
      )}
    </Page>
  );
}
