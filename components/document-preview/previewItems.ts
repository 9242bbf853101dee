import type {
  Block,
  Column,
  DocumentChart,
  DocumentPhoto,
  Fact,
  TableCell,
} from '../../documents/model';

/** A list item. Tables and photos are split so that the list can virtualize them. */
export type PreviewItem =
  | Exclude<Block, {type: 'table' | 'photos' | 'charts'}>
  | {type: 'tableHeader'; columns: Column[]}
  | {type: 'tableRow'; columns: Column[]; cells: TableCell[]}
  | {type: 'total'; total: Fact}
  | {type: 'chart'; chart: DocumentChart}
  | {type: 'photo'; photo: DocumentPhoto};

const listPhotoItems = (photos: DocumentPhoto[]): PreviewItem[] =>
  photos.map(photo => ({type: 'photo', photo}));

const listBlockItems = (block: Block): PreviewItem[] => {
  switch (block.type) {
    case 'table': {
      const {columns, rows, total} = block;
      const items: PreviewItem[] = [
        {type: 'tableHeader', columns},
        ...rows.map((cells): PreviewItem => ({
          type: 'tableRow',
          columns,
          cells,
        })),
      ];
      return total ? [...items, {type: 'total', total}] : items;
    }
    case 'finding':
      return [block, ...listPhotoItems(block.photos)];
    case 'photos':
      return listPhotoItems(block.photos);
    case 'charts':
      return block.charts.map(chart => ({type: 'chart', chart}));
    default:
      return [block];
  }
};

export const listPreviewItems = (blocks: Block[]): PreviewItem[] =>
  blocks.flatMap(listBlockItems);
