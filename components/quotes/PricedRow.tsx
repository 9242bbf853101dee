import type {ComponentProps, FC} from 'react';
import {useIsCompactLayout} from '../../helpers/useIsCompactLayout';
import {ListRow} from '../ListRow';
import {Typography} from '../Typography';

interface PricedRowProps extends ComponentProps<typeof ListRow> {
  price: string | undefined;
}

/** The price is beside the title, or under it in a compact layout. */
export const PricedRow: FC<PricedRowProps> = ({
  price,
  children,
  ...rowProps
}) => {
  const isCompact = useIsCompactLayout();
  const priceText = price !== undefined && <Typography>{price}</Typography>;
  return (
    <ListRow trailing={!isCompact && priceText} {...rowProps}>
      {isCompact && priceText}
      {children}
    </ListRow>
  );
};
