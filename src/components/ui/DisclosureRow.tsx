import type {ReactElement} from 'react';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {ValueText} from './ValueText';

interface DisclosureRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  onPress(): void;
  testID: string;
}

/** A row that opens a sheet or a system panel. */
export function DisclosureRow({value, ...props}: DisclosureRowProps): ReactElement {
  return (
    <Row
      trailing={
        <>
          {value !== undefined && <ValueText>{value}</ValueText>}
          <Icon name="chevron-right" color="textSecondary" />
        </>
      }
      {...props}
    />
  );
}
