import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { SeparatorChoice } from '../../../components/ui/SeparatorChoice';
import type { StepsProps } from '../useDraft';

export function SeparatorPart({ view: { question, asking, separator }, onChange }: StepsProps): ReactElement | null {
  // An open question stands under the step that raises it.
  if (asking) return null;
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
