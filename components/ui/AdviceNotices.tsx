import type { ReactElement } from 'react';
import type { Advice } from '../../services/shaping/advice';
import type { Plan } from '../../services/shaping/plan';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  advice: readonly Advice[];
  onChange(change: Partial<Plan>): void;
}

export function AdviceNotices({ advice, onChange }: Props): ReactElement[] {
  return advice.map(({ col, message, cure, weight }) => (
    <Notice key={`${col} ${message}`} tone={weight === 'note' ? 'info' : 'caution'} message={message}>
      {cure && (
        <Button
          label={cure.label}
          look={weight === 'note' ? 'quiet' : 'primary'}
          size="small"
          onPress={() => onChange(cure.change)}
        />
      )}
    </Notice>
  ));
}
