import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './card-styles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface RowGroupProps {
  /** For a sheet, whose background is the card's colour. */
  isOutlined?: boolean;
  children: ReactNode;
}

/** A card of rows with a line between each two. */
export function RowGroup({
  isOutlined = false,
  children,
}: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.rowGroup, isOutlined && styles.outlined]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
