import {FormikProvider, useFormik} from 'formik';
import type {FC} from 'react';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {FactRow} from '../../components/FactRow';
import {TextField} from '../../components/forms/TextField';
import {ActionBar} from '../../components/layout/ActionBar';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Notice} from '../../components/Notice';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {isMatchingName} from '../../domain/input/text';
import type {Boat} from '../../domain/records/boat';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {deleteBoat, selectBoatRecordCounts} from '../../store/rig/boatDeletion';
import {selectBoat} from '../../store/rig/boats';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {messages} from './messages';

const COUNT_MESSAGES = [
  ['componentCount', messages.components],
  ['inspectionCount', messages.inspections],
  ['readingCount', messages.readings],
  ['photoCount', messages.photos],
  ['quoteCount', messages.quotes],
] as const;

const DeletionForm: FC<{boat: Boat}> = ({boat: {id, name}}) => {
  const {formatText, formatNumber} = useFormatter();
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const {openScreen, closeScreen, openTab} = useNavigation();
  const counts = useStoreSelector(state => selectBoatRecordCounts(state, id));
  const instruction = formatText(messages.typedNameHelp, {name});

  const form = useFormik({
    initialValues: {typedName: ''},
    validationSchema: object({
      typedName: string().test({
        // A function, or yup would interpolate `${...}` in the boat's name.
        message: () => instruction,
        test: (typedName = '') => isMatchingName(typedName, name),
      }),
    }),
    onSubmit: async () => {
      // Not awaited: removing the files goes on after the screen has closed.
      dispatch(deleteBoat(id));
      showToast({text: formatText(messages.deleted, {name})});
      // Pages of this boat may be open on any tab.
      await openTab('Rig');
    },
  });

  const footer = (
    <ActionBar
      actions={[
        {label: formatText(commonMessages.cancel), onPress: closeScreen},
        {
          label: formatText(messages.title),
          variant: 'destructive',
          onPress: form.submitForm,
        },
      ]}
    />
  );

  return (
    <FormikProvider value={form}>
      <Screen title={formatText(messages.title)} footer={footer}>
        <PageScroll>
          <Typography variant="title">
            {formatText(messages.question, {name})}
          </Typography>
          <Notice tone="alert" text={formatText(messages.warning)} />
          <PageSection title={formatText(messages.whatGoes)}>
            {COUNT_MESSAGES.map(([field, message]) => (
              <FactRow
                key={field}
                label={formatText(message)}
                value={formatNumber(counts[field])}
              />
            ))}
          </PageSection>
          <Typography variant="secondary">
            {formatText(messages.alsoGoes)}
          </Typography>
          <Button
            variant="secondary"
            icon="export"
            label={formatText(messages.backUpFirst)}
            onPress={() => openScreen('BackupExport', {})}
          />
          <TextField
            required
            name="typedName"
            label={formatText(messages.typedName)}
            hint={instruction}
            autoCorrect={false}
          />
        </PageScroll>
      </Screen>
    </FormikProvider>
  );
};

export const BoatDeletion: FC<ScreenParams['BoatDeletion']> = ({boatId}) => {
  const {formatText} = useFormatter();
  const boat = useStoreSelector(state => selectBoat(state, boatId));
  return boat ? (
    <DeletionForm boat={boat} />
  ) : (
    <Screen title={formatText(messages.title)} />
  );
};
