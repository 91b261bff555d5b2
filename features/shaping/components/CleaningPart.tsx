import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { Button } from '../../../components/ui/Button';
import { Labelled } from '../../../components/ui/Labelled';
import { Option } from '../../../components/ui/Option';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { DATE_ORDER_NAMES, DATE_ORDERS, SHORT_YEAR_RULE } from '../../../services/cleaning/dates';
import type { CleaningStep } from '../../../services/shaping/clean';
import { freeColumns, likelyCleaning, startCleaning } from '../../../services/shaping/starters';
import { capitalised } from '../../../services/text/phrases';
import { replaced } from '../shapingModel';
import type { StepsProps } from '../useDraft';
import { CleaningEffect } from './CleaningEffect';
import { Part, Step } from './Part';

const ORDER_LABEL = 'The dates are written as';

function Cleaning({ editor, index }: { editor: StepsProps; index: number }): ReactElement {
  const {
    source,
    steps: { cleaning },
    view,
    onChange,
  } = editor;
  const step = cleaning[index];
  const replace = (by: CleaningStep | null): void => onChange({ cleaning: replaced(cleaning, index, by) });
  const ready = step.kind === 'dates' ? step.order !== null : !view.asking;
  return (
    <Step
      editor={editor}
      name={`cleaning step ${index + 1}`}
      columnLabel={step.kind === 'numbers' ? 'Clean numbers in' : 'Dates to YYYY-MM-DD in'}
      col={step.col}
      among={freeColumns(source, replaced(cleaning, index, null))}
      onColumn={(col) => replace(startCleaning(source, step.kind, col))}
      onRemove={() => replace(null)}
    >
      {step.kind === 'dates' && (
        <Labelled label={ORDER_LABEL} hint={SHORT_YEAR_RULE}>
          <View role="radiogroup" aria-label={ORDER_LABEL}>
            {DATE_ORDERS.map((order) => (
              <Option
                key={order}
                name={capitalised(DATE_ORDER_NAMES[order])}
                chosen={order === step.order}
                onChoose={() => replace({ ...step, order })}
              />
            ))}
          </View>
        </Labelled>
      )}
      {ready && <CleaningEffect source={source} step={step} separator={view.separator ?? '.'} />}
    </Step>
  );
}

export function CleaningPart(editor: StepsProps): ReactElement {
  const {
    source,
    steps: { cleaning, dedupe },
    onChange,
  } = editor;
  const free = freeColumns(source, cleaning);
  const add = (kind: CleaningStep['kind']): void =>
    onChange({ cleaning: [...cleaning, likelyCleaning(source, kind, free)] });
  return (
    <Part
      title="Clean"
      hint={
        cleaning.length === 0 &&
        'Rewrite amounts and dates before the filter and the sort, so that they add up and order properly.'
      }
    >
      {cleaning.map((_, index) => (
        <Cleaning key={index} editor={editor} index={index} />
      ))}
      {free.length > 0 && (
        <ButtonRow>
          <Button label="Clean numbers" icon="add" look="tonal" size="small" onPress={() => add('numbers')} />
          <Button label="Rewrite dates" icon="add" look="tonal" size="small" onPress={() => add('dates')} />
        </ButtonRow>
      )}
      <SwitchRow
        label="Remove duplicate rows"
        hint="Judged on the output columns. The first is kept."
        on={dedupe}
        onChange={(on) => onChange({ dedupe: on })}
      />
    </Part>
  );
}
