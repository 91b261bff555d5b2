import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Select } from '../../../components/ui/Select';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { withMonths, withTotalsBy } from '../../../services/shaping/starters';
import { GROUP_ORDER_NAMES, GROUP_ORDERS, type Totals } from '../../../services/shaping/totals';
import { capitalised } from '../../../services/text/phrases';
import type { StepsProps } from '../useDraft';
import { Part, Step } from './Part';

export function TotalsPart(editor: StepsProps): ReactElement {
  const {
    source,
    steps: { totals, cleaning },
    onChange,
  } = editor;
  if (!totals) {
    return (
      <Part title="Totals" hint="One row for each category or month, with its count, sum and mean.">
        <Button
          label="Add totals"
          icon="add"
          look="tonal"
          size="small"
          onPress={() => onChange(withTotalsBy(editor.steps, source))}
        />
      </Part>
    );
  }
  const change = (changed: Partial<Totals>): void => onChange({ totals: { ...totals, ...changed } });
  return (
    <Part title="Totals">
      <Step
        editor={editor}
        name="totals by group"
        columnLabel="Group by"
        col={totals.by}
        advised={[totals.by, totals.of]}
        onColumn={(by) => onChange(withTotalsBy(editor.steps, source, by))}
        onRemove={() => onChange({ totals: null })}
      >
        <SwitchRow
          label="Group by month"
          hint="For a column of dates."
          on={totals.byMonth}
          onChange={(on) => (on ? onChange(withMonths(totals, cleaning, source)) : change({ byMonth: false }))}
        />
        <Select
          label="Add up"
          names={['Nothing, only count rows', ...source.headers]}
          chosen={(totals.of ?? -1) + 1}
          onChoose={(index) => change({ of: index === 0 ? null : index - 1 })}
        />
        <Select
          label="Order of groups"
          names={GROUP_ORDERS.map((order) => capitalised(GROUP_ORDER_NAMES[order]))}
          chosen={GROUP_ORDERS.indexOf(totals.order)}
          onChoose={(index) => change({ order: GROUP_ORDERS[index] })}
        />
      </Step>
    </Part>
  );
}
