import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import type { AccessibilityProps } from 'react-native';
import { Divider } from '../atoms/Divider';
import { Surface } from '../atoms/Surface';

/** Rows that share one card, separated by hairlines. */
export function RowList({ children, ...props }: PropsWithChildren<AccessibilityProps>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Surface padding="none" gap="none" {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}
