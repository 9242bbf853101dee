import type {FC} from 'react';
import {usePdfExport} from '../../documents/export/usePdfExport';
import type {PrintableDocument} from '../../documents/model';
import {useFormatter} from '../../helpers/services';
import type {ButtonProps} from '../Button';
import {ActionBar} from '../layout/ActionBar';
import {Screen} from '../layout/Screen';
import {DocumentPreview, type DocumentPreviewProps} from './DocumentPreview';
import {ExportStatus} from './ExportStatus';
import {messages} from './messages';

interface PdfFooterProps {
  document: PrintableDocument;
  /** Buttons shown before Export PDF. */
  actions?: readonly ButtonProps[];
}

const PdfFooter: FC<PdfFooterProps> = ({document, actions = []}) => {
  const {formatText} = useFormatter();
  const {state, sharePdf} = usePdfExport(document);
  const exportAction: ButtonProps = {
    label: formatText(
      state.status === 'notShared' ? messages.shareAgain : messages.exportPdf,
    ),
    onPress: sharePdf,
  };
  const disabled = state.status === 'working';
  return (
    <>
      <ExportStatus state={state} />
      <ActionBar
        actions={[...actions, exportAction].map(action => ({
          ...action,
          disabled,
        }))}
      />
    </>
  );
};

interface DocumentScreenProps
  extends Partial<PdfFooterProps>, Pick<DocumentPreviewProps, 'children'> {
  title: string;
}

/** A page that previews and exports `document`. It is empty without one. */
export const DocumentScreen: FC<DocumentScreenProps> = ({
  title,
  document,
  actions,
  children,
}) => (
  <Screen
    title={title}
    subtitle={document?.boatName}
    footer={document && <PdfFooter document={document} actions={actions} />}>
    {document && (
      <DocumentPreview document={document}>{children}</DocumentPreview>
    )}
  </Screen>
);
