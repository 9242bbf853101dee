import type {ComponentType} from 'react';
import type {Presentation} from '../device/ports/navigation';
import {
  TAB_NAMES,
  type ScreenName,
  type ScreenParams,
} from '../device/ports/screens';
import {About} from '../views/about/About';
import {Article} from '../views/article/Article';
import {BackupExport} from '../views/backup-export/BackupExport';
import {BackupImport} from '../views/backup-import/BackupImport';
import {BoatDeletion} from '../views/boat-deletion/BoatDeletion';
import {BoatDetails} from '../views/boat-details/BoatDetails';
import {BoatFinding} from '../views/boat-finding/BoatFinding';
import {BoatSetup} from '../views/boat-setup/BoatSetup';
import {BoatSwitcher} from '../views/boat-switcher/BoatSwitcher';
import {ChoiceSheet} from '../views/choice-sheet/ChoiceSheet';
import {ComponentDetail} from '../views/component-detail/ComponentDetail';
import {ComponentForm} from '../views/component-form/ComponentForm';
import {Correction} from '../views/correction/Correction';
import {CustomComponentForm} from '../views/custom-component-form/CustomComponentForm';
import {DataExport} from '../views/data-export/DataExport';
import {DueList} from '../views/due-list/DueList';
import {Due} from '../views/due/Due';
import {Estimate} from '../views/estimate/Estimate';
import {GaugePointsForm} from '../views/gauge-points-form/GaugePointsForm';
import {GaugePoints} from '../views/gauge-points/GaugePoints';
import {HaulOutComparison} from '../views/haul-out-comparison/HaulOutComparison';
import {History} from '../views/history/History';
import {Inspect} from '../views/inspect/Inspect';
import {InstallDates} from '../views/install-dates/InstallDates';
import {InsurerFormDetails} from '../views/insurer-form-details/InsurerFormDetails';
import {InsurerFormItem} from '../views/insurer-form-item/InsurerFormItem';
import {InsurerForm} from '../views/insurer-form/InsurerForm';
import {Learn} from '../views/learn/Learn';
import {OptionPicker} from '../views/option-picker/OptionPicker';
import {OrphanPhotos} from '../views/orphan-photos/OrphanPhotos';
import {PartForm} from '../views/part-form/PartForm';
import {PartPicker} from '../views/part-picker/PartPicker';
import {Parts} from '../views/parts/Parts';
import {PhotoCaption} from '../views/photo-caption/PhotoCaption';
import {PhotoGallery} from '../views/photo-gallery/PhotoGallery';
import {PhotoMarkup} from '../views/photo-markup/PhotoMarkup';
import {PhotoViewer} from '../views/photo-viewer/PhotoViewer';
import {PlannedComponentForm} from '../views/planned-component-form/PlannedComponentForm';
import {QuickRate} from '../views/quick-rate/QuickRate';
import {QuoteCurrency} from '../views/quote-currency/QuoteCurrency';
import {QuoteEditor} from '../views/quote-editor/QuoteEditor';
import {QuoteLineForm} from '../views/quote-line-form/QuoteLineForm';
import {QuoteReplacements} from '../views/quote-replacements/QuoteReplacements';
import {Recovery} from '../views/recovery/Recovery';
import {Replace} from '../views/replace/Replace';
import {Report} from '../views/report/Report';
import {RetiredComponents} from '../views/retired-components/RetiredComponents';
import {RigSummary} from '../views/rig-summary/RigSummary';
import {RigTab} from '../views/rig/RigTab';
import {RunnerItems} from '../views/runner-items/RunnerItems';
import {Runner} from '../views/runner/Runner';
import {AppSettings} from '../views/settings/AppSettings';
import {TensionForm} from '../views/tension-form/TensionForm';
import {TensionReadings} from '../views/tension-readings/TensionReadings';
import {TensionSheet} from '../views/tension-sheet/TensionSheet';
import {ThenAndNow} from '../views/then-and-now/ThenAndNow';

type Screens = {[TName in ScreenName]: ComponentType<ScreenParams[TName]>};

export const screens: Screens = {
  About,
  Article,
  BackupExport,
  BackupImport,
  BoatDeletion,
  BoatDetails,
  BoatFinding,
  BoatSetup,
  BoatSwitcher,
  ChoiceSheet,
  ComponentDetail,
  ComponentForm,
  Correction,
  CustomComponentForm,
  DataExport,
  Due,
  DueList,
  Estimate,
  GaugePoints,
  GaugePointsForm,
  HaulOutComparison,
  History,
  Inspect,
  InstallDates,
  InsurerForm,
  InsurerFormDetails,
  InsurerFormItem,
  Learn,
  OptionPicker,
  OrphanPhotos,
  PartForm,
  PartPicker,
  Parts,
  PhotoCaption,
  PhotoGallery,
  PhotoMarkup,
  PhotoViewer,
  PlannedComponentForm,
  QuickRate,
  QuoteCurrency,
  QuoteEditor,
  QuoteLineForm,
  QuoteReplacements,
  Recovery,
  Replace,
  Report,
  RetiredComponents,
  Rig: RigTab,
  RigSummary,
  Runner,
  RunnerItems,
  Settings: AppSettings,
  TensionForm,
  TensionReadings,
  TensionSheet,
  ThenAndNow,
};

const SHEET_NAMES: ScreenName[] = ['BoatSwitcher', 'ChoiceSheet'];

export const getPresentation = (name: ScreenName): Presentation => {
  if (TAB_NAMES.some(tabName => tabName === name)) {
    return 'tab';
  }
  return SHEET_NAMES.includes(name) ? 'sheet' : 'page';
};
