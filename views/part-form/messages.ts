import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('partForm', {
  editTitle: 'Edit part',
  name: 'Part name',
  size: 'Size',
  sizeHint:
    'Start with the wire diameter, such as 8 mm or 5/16 in. Quotes suggest parts by type, material and size.',
  kind: 'Type',
  supplier: 'Supplier',
  added: 'Added to the catalog.',
  delete: 'Delete part',
  deleteTitle: 'Delete {name}?',
  deleteText: 'Quotes that use it keep their lines and prices.',
  saveFirst: 'Save your changes before duplicating this part.',
});
