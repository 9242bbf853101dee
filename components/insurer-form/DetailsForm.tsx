import type {FormikHelpers} from 'formik';
import {useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {string} from 'yup';
import {
  INSURER_FORM_LIMITS,
  type InsurerFormDetails,
} from '../../domain/insurerForms/insurerForm';
import {
  parsePastedChecklist,
  type PastedChecklist,
} from '../../domain/insurerForms/parsePastedChecklist';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/TextField';
import {PageSection} from '../layout/PageSection';
import {createDetailsSchema, trimDetails} from './detailsValues';
import {messages, pasteErrorMessages} from './messages';

const styles = StyleSheet.create({longText: {minHeight: 140}});

interface DetailsValues extends InsurerFormDetails {
  pastedText: string;
}

interface DetailsFormProps {
  details: InsurerFormDetails;
  /** The number of items that the form already has. */
  itemCount: number;
  onSubmit: (
    details: InsurerFormDetails,
    pasted: PastedChecklist,
  ) => void | Promise<void>;
}

export const DetailsForm: FC<DetailsFormProps> = ({
  details,
  itemCount,
  onSubmit,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const hasItems = itemCount > 0;

  // The schema runs on every keystroke and blur. It keeps the error of the last
  // rejected paste visible without parsing the text again.
  const [rejection, setRejection] = useState<{text: string; error: string}>();
  const schema = createDetailsSchema(formatter).shape({
    pastedText: string().test(
      'accepted',
      rejection?.error ?? '',
      (text = '') => text !== rejection?.text,
    ),
  });

  const submitDetails = async (
    values: DetailsValues,
    {setFieldError}: FormikHelpers<DetailsValues>,
  ): Promise<void> => {
    if (hasItems && values.pastedText.trim() === '') {
      await onSubmit(trimDetails(values), {items: [], unusedLines: []});
      return;
    }
    const result = parsePastedChecklist(
      values.pastedText,
      Object.values(values.ratingLabels),
      itemCount,
    );
    if (result.ok) {
      await onSubmit(trimDetails(values), result.value);
    } else {
      const error = formatText(
        pasteErrorMessages[result.error],
        INSURER_FORM_LIMITS,
      );
      setRejection({text: values.pastedText, error});
      setFieldError('pastedText', error);
    }
  };

  return (
    <FormScreen
      title={formatText(messages.detailsTitle)}
      initialValues={{...details, pastedText: ''}}
      schema={schema}
      submitLabel={formatText(commonMessages.next)}
      onSubmit={submitDetails}>
      <TextField
        required
        autoFocus={!hasItems}
        autoCapitalize="words"
        name="insurerName"
        label={formatText(messages.insurerName)}
      />
      <TextField required name="name" label={formatText(messages.formTitle)} />
      <TextField
        multiline
        required={!hasItems}
        autoCorrect={false}
        name="pastedText"
        label={formatText(hasItems ? messages.moreItems : messages.checklist)}
        hint={formatText(
          hasItems ? messages.moreItemsHint : messages.checklistHint,
        )}
        style={styles.longText}
      />
      <PageSection title={formatText(messages.ratingWords)} gap="lg">
        <TextField
          required
          name="ratingLabels.pass"
          label={formatText(messages.passLabel)}
        />
        <TextField
          required
          name="ratingLabels.attention"
          label={formatText(messages.attentionLabel)}
        />
        <TextField
          required
          name="ratingLabels.fail"
          label={formatText(messages.failLabel)}
        />
      </PageSection>
      <TextField
        required
        multiline
        name="declaration"
        label={formatText(messages.declaration)}
        hint={formatText(messages.declarationHint)}
        style={styles.longText}
      />
    </FormScreen>
  );
};
