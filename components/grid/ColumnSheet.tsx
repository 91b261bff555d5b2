import type { ReactElement } from 'react';
import { Sheet } from '../layout/Sheet';
import { Described } from '../ui/Described';
import { Tappable } from '../ui/Tappable';

const CHOICES = {
  statistics: { icon: 'stats-chart', title: 'Statistics', text: 'Counts, sum, range and top values' },
  sort: { icon: 'swap-vertical', title: 'Sort by this column', text: 'Opens Shaping with the sort in place' },
  filter: { icon: 'funnel-outline', title: 'Filter by this column', text: 'Opens Shaping with a condition to fill in' },
  totals: {
    icon: 'calculator-outline',
    title: 'Totals by this column',
    text: 'A sum for each value, or for each month',
  },
} as const;

export type ColumnChoice = keyof typeof CHOICES;

interface Props {
  heading: string;
  choices: readonly ColumnChoice[];
  onChoose(choice: ColumnChoice): void;
  onClose(): void;
}

export function ColumnSheet({ heading, choices, onChoose, onClose }: Props): ReactElement {
  return (
    <Sheet title={heading} onClose={onClose}>
      {choices.map((choice) => (
        <Tappable
          key={choice}
          aria-label={`${CHOICES[choice].title}. ${CHOICES[choice].text}`}
          onPress={() => {
            onClose();
            onChoose(choice);
          }}
        >
          <Described {...CHOICES[choice]} />
        </Tappable>
      ))}
    </Sheet>
  );
}
