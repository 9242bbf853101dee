import type {FC} from 'react';
import {DetailsForm} from '../../components/insurer-form/DetailsForm';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';

export const InsurerFormDetails: FC<ScreenParams['InsurerFormDetails']> = ({
  onSubmit,
  ...formProps
}) => {
  const {closeScreen} = useNavigation();
  return (
    <DetailsForm
      {...formProps}
      onSubmit={async (details, pasted) => {
        onSubmit(details, pasted);
        await closeScreen();
      }}
    />
  );
};
