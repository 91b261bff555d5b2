import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { Segments } from '../../../components/ui/Segments';
import { Select } from '../../../components/ui/Select';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MODES } from '../../../services/decimal/grammar';
import {
  conditionError,
  OPERATOR_NAMES,
  operatorsFor,
  takesValue,
  type Condition,
  type Operator,
} from '../../../services/shaping/filter';
import { startCondition, withCondition } from '../../../services/shaping/starters';
import { capitalised } from '../../../services/text/phrases';
import { replaced } from '../shapingModel';
import type { StepsProps } from '../useDraft';
import { CommonValues } from './CommonValues';
import { Part, Step } from './Part';

/** iOS's number pads have no minus sign, and some of Android's have no comma. */
const NUMBER_KEYS = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' } as const);

const SIGN_WORDS: Partial<Record<Operator, string>> = {
  gt: 'greater than',
  lt: 'less than',
  ge: 'at least',
  le: 'at most',
};

function ConditionStep({ editor, index }: { editor: StepsProps; index: number }): ReactElement {
  const {
    source,
    steps: { filter, cleaning },
    view,
    onChange,
  } = editor;
  const condition = filter.conditions[index];
  const { col, op, value, mode, ignoreCase } = condition;
  const operators = operatorsFor(mode);

  const replace = (by: Condition | null): void =>
    onChange({ filter: { ...filter, conditions: replaced(filter.conditions, index, by) } });
  function change(changed: Partial<Condition>): void {
    const next = { ...condition, ...changed };
    replace(operatorsFor(next.mode).includes(next.op) ? next : { ...next, op: 'eq' });
  }

  return (
    <Step
      editor={editor}
      name={`condition ${index + 1}`}
      columnLabel="Filter column"
      col={col}
      onColumn={(chosen) => change({ col: chosen, mode: startCondition(source, chosen).mode })}
      onRemove={() => replace(null)}
    >
      <Segments
        hideLabel
        label="Filter mode"
        values={MODES}
        nameOf={capitalised}
        chosen={mode}
        onChoose={(chosen) => change({ mode: chosen })}
      />
      <Select
        label="Operator"
        names={operators.map((each) => `${OPERATOR_NAMES[each]} ${SIGN_WORDS[each] ?? ''}`.trim())}
        chosen={operators.indexOf(op)}
        onChoose={(chosen) => change({ op: operators[chosen] })}
      />
      {takesValue(op) && (
        <Field
          label="Value"
          value={value}
          keyboardType={mode === 'decimal' ? NUMBER_KEYS : 'default'}
          error={value === '' ? null : conditionError(condition, view.separator ?? '.')}
          onChangeText={(typed) => change({ value: typed })}
        />
      )}
      {takesValue(op) && mode === 'text' && cleaning.every((step) => step.col !== col) && (
        <CommonValues source={source} col={col} typed={value} onChoose={(chosen) => change({ value: chosen })} />
      )}
      {takesValue(op) && mode === 'text' && (
        <SwitchRow label="Ignore case" on={ignoreCase} onChange={(on) => change({ ignoreCase: on })} />
      )}
    </Step>
  );
}

export function FilterPart(editor: StepsProps): ReactElement {
  const {
    source,
    steps: { filter },
    onChange,
  } = editor;
  const count = filter.conditions.length;
  return (
    <Part title="Filter" hint={count === 0 && 'Keep only the rows that meet a condition.'}>
      {count > 1 && (
        <Segments
          hideLabel
          label="Rows must meet"
          values={['all', 'any']}
          nameOf={(match) => (match === 'all' ? 'All conditions' : 'Any condition')}
          chosen={filter.match}
          onChoose={(match) => onChange({ filter: { ...filter, match } })}
        />
      )}
      {filter.conditions.map((_, index) => (
        <ConditionStep key={index} editor={editor} index={index} />
      ))}
      <Button
        label={count === 0 ? 'Add filter' : 'Add condition'}
        icon="add"
        look="tonal"
        size="small"
        onPress={() => onChange({ filter: withCondition(filter, source, 0) })}
      />
    </Part>
  );
}
