import {PhotoCaption} from '../../views/photo-caption/PhotoCaption';
import {PhotoGallery} from '../../views/photo-gallery/PhotoGallery';
import {PhotoMarkup} from '../../views/photo-markup/PhotoMarkup';
import {PhotoViewer} from '../../views/photo-viewer/PhotoViewer';
import {ThenAndNow} from '../../views/then-and-now/ThenAndNow';
import type {ScreenDefinitions} from '../screenDefinition';

export const photosScreens: Partial<ScreenDefinitions> = {
  PhotoViewer: {component: PhotoViewer, presentation: 'page'},
  PhotoMarkup: {component: PhotoMarkup, presentation: 'page'},
  PhotoCaption: {component: PhotoCaption, presentation: 'page'},
  PhotoGallery: {component: PhotoGallery, presentation: 'page'},
  ThenAndNow: {component: ThenAndNow, presentation: 'page'},
};
