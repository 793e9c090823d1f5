import { useCallback, type ReactNode } from 'react';

import { Page } from '@/components/Page';
import { Spinner } from '@/components/Placeholder';
import { FirstScreenful } from '@/components/rows/FirstScreenful';
import { Hint } from '@/components/Section';
import { YearStepper } from '@/components/Stepper';
import { TitleBar } from '@/components/TitleBar';
import { GOAL_MONTHS, goalsOfYear } from '@/domain/goals';
import { commonWords } from '@/i18n/common';
import { goalWords } from '@/i18n/progress';
import { useHistory } from '@/state/useHistory';
import { useShownYear } from '@/state/yearStore';

import { GoalSection } from './GoalSection';

export function YearScreen(): ReactNode {
  const [year, setYear] = useShownYear();
  const goals = useHistory(useCallback((catalog) => goalsOfYear(catalog, year), [year]));
  return (
    <Page>
      <TitleBar isTab title={commonWords.tabs.year} />
      <YearStepper year={year} onChange={setYear} />
      {!goals && <Spinner />}
      {goals?.length === 0 && <Hint>{goalWords.empty(year)}</Hint>}
      {goals && (
        <FirstScreenful
          parts={GOAL_MONTHS.map((month) => ({
            key: `${year}/${month}`,
            rowCount: goals.filter((goal) => goal.month === month).length,
            content: <GoalSection year={year} month={month} yearsGoals={goals} />,
          }))}
        />
      )}
    </Page>
  );
}
