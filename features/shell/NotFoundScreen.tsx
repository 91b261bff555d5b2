import type { ReactElement } from 'react';
import { DeadEnd } from '../../components/records/Unavailable';

export function NotFoundScreen(): ReactElement {
  return <DeadEnd title="Nothing here" text="This link leads to no screen of the app." />;
}
