import type {ComponentProps, FC} from 'react';
import {ListRow} from '../ListRow';
import {Typography} from '../Typography';

interface PricedRowProps extends ComponentProps<typeof ListRow> {
  price: string | undefined;
}

/** The price is beside the title, or under it in a compact layout. */
export const PricedRow: FC<PricedRowProps> = ({price, ...rowProps}) => (
  <ListRow
    trailing={price !== undefined && <Typography>{price}</Typography>}
    {...rowProps}
  />
);
