import type {Photo} from '../records/photo';
import type {ReportFinding} from './reportFindings';
import type {ReportPhoto} from './types';

export const pickLatestImage = (photo: Photo): ReportPhoto => ({
  photo,
  image: photo.markedCopies.at(-1) ?? photo.original,
});

export const pickImageAtCompletion = (photo: Photo): ReportPhoto => ({
  photo,
  image:
    photo.markedCopies.filter(copy => !copy.isAfterCompletion).at(-1) ??
    photo.original,
});

/** True for a photo on the finding's page, unless it shows another component. */
export const isFindingPhoto = (finding: ReportFinding, photo: Photo): boolean =>
  photo.inspectionId === finding.inspectionId &&
  finding.itemIds.some(itemId => itemId === photo.itemId) &&
  (photo.componentId === undefined ||
    photo.componentId === finding.componentId);
