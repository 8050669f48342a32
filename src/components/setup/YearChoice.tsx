import type { ReactNode } from 'react';
import type { Exam, FormatYear } from '../../data/types';
import { yearsOf } from '../../lib/setup/format';
import { yearChoiceText } from '../../lib/setup/setupWording';
import { Choices } from '../ui/Choices';

type Props = { exam: Exam; chosen: FormatYear; onChoose: (year: FormatYear) => void };

export function YearChoice({ exam, ...choice }: Props): ReactNode {
  const choices = yearsOf(exam).map((year) => ({
    value: year,
    title: yearChoiceText(exam, year),
    testID: `format-${year}`
  }));
  return <Choices name='Exam format' isSmall choices={choices} {...choice} />;
}
