import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon, ListRow, RowGroup} from '../../components';
import type {BillingProduct} from '../../platform/billing';

interface ProductPickerProps {
  products: BillingProduct[];
  selectedId: string;
  onSelect: (productId: string) => void;
}

export function ProductPicker({
  products,
  selectedId,
  onSelect,
}: ProductPickerProps): ReactElement {
  const {t} = useTranslation('plan');
  return (
    <RowGroup>
      {products.map(({id, period, displayPrice}) => (
        <ListRow
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          title={t(`price.${period}`, {price: displayPrice})}
          subtitle={t(`renewal.${period}`)}
          leading={
            <Icon
              name={id === selectedId ? 'radiobox-marked' : 'radiobox-blank'}
              color={id === selectedId ? 'link' : 'textSecondary'}
            />
          }
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
