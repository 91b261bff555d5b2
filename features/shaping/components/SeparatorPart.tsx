import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { SeparatorChoice } from '../../../components/ui/SeparatorChoice';
import type { StepsProps } from '../useDraft';

export function SeparatorPart({ view: { question, separator }, onChange }: StepsProps): ReactElement | null {
  // An open question stands under the step that raises it.
  if (question && separator === null) return null;
  return (
    <Card>
      <SeparatorChoice
        question={question}
        chosen={separator}
        hint="For every step that reads numbers."
        onChoose={(decimalSep) => onChange({ decimalSep })}
      />
    </Card>
  );
}
