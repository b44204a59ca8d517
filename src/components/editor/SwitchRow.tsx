import type { ComponentProps, ReactNode } from 'react';
import { ListItem, Switch } from '../ui';

/** A labelled switch on a sheet. */
export function SwitchRow(props: ComponentProps<typeof Switch>): ReactNode {
  return (
    <ListItem
      layout="flush"
      title={props.label}
      accessory={<Switch {...props} />}
    />
  );
}
