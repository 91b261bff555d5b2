import type { ReactElement } from 'react';
import { Input, type InputProps } from './Input';
import { Labelled } from './Labelled';

interface Props extends InputProps {
  hint?: string;
  error?: string | null;
}

export function Field({ hint, error, ...props }: Props): ReactElement {
  return (
    <Labelled label={props.label} hint={hint} error={error}>
      <Input {...props} invalid={Boolean(error)} />
    </Labelled>
  );
}
